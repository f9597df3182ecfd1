import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useGenerator } from '../../hooks/useGenerator';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePagePadding } from '../../hooks/usePagePadding';
import { usePaneShape } from '../../hooks/usePaneShape';
import { usePaletteStore } from '../../hooks/useStores';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import SavePaletteSheet from '../editor/SavePaletteSheet';
import ColorPickerSheet from '../picker/ColorPickerSheet';
import GenerateControls from './GenerateControls';
import GeneratedPreview from './GeneratedPreview';

/** `request` holds the Create route's params. */
export default function GenerateMode({ request }) {
  const { isLandscape } = usePaneShape();
  const pagePadding = usePagePadding();
  const bottomInset = useTabBarInset();
  const generator = useGenerator(request);
  const savePalette = usePaletteStore((state) => state.savePalette);
  const scrollViewRef = useRef(null);
  const [{ height: modeHeight }, handleLayout] = useMeasuredSize();
  const [pickerInset, setPickerInset] = useState(0);
  const [isPicking, setIsPicking] = useState(false);
  const [isSaveSheetVisible, setIsSaveSheetVisible] = useState(false);

  function openPicker() {
    if (!isLandscape) scrollViewRef.current.scrollTo({ y: 0 });
    setIsPicking(true);
  }

  function closePicker() {
    generator.history.commit();
    setIsPicking(false);
  }

  const { baseColor, harmony, rows } = generator.generation;
  const colors = rows.map(({ hex }) => ({ hex }));
  const preview = (
    <GeneratedPreview
      rows={rows}
      isPicking={isPicking}
      uncoveredHeight={modeHeight - pickerInset}
      onToggleLock={generator.toggleLock}
      style={isLandscape && { marginBottom: bottomInset }}
    />
  );
  return (
    <View onLayout={handleLayout} style={[styles.mode, pagePadding]}>
      {isLandscape && preview}
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        {!isLandscape && preview}
        <GenerateControls
          generator={generator}
          onPickBaseColor={openPicker}
          onSave={() => setIsSaveSheetVisible(true)}
        />
      </ScrollView>
      <ColorPickerSheet
        isVisible={isPicking}
        hex={baseColor}
        onChange={generator.previewBaseColor}
        onInsetChange={setPickerInset}
        onClose={closePicker}
      />
      <SavePaletteSheet
        isVisible={isSaveSheetVisible}
        colors={colors}
        onSave={(name) => savePalette({ name, colors, kind: 'generated', harmony, baseColor })}
        onClose={() => setIsSaveSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1, flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md }
});
