import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePagePadding } from '../../hooks/usePagePadding';
import { usePaletteEditor } from '../../hooks/usePaletteEditor';
import { usePaneShape } from '../../hooks/usePaneShape';
import { usePaletteStore } from '../../hooks/useStores';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { applyDraft } from '../../libs/editor/draft';
import Button from '../common/Button';
import EditorTools from '../editor/EditorTools';
import PaletteEditor from '../editor/PaletteEditor';
import SavePaletteSheet from '../editor/SavePaletteSheet';
import ModeFrame, { FRAME_ROW_PADDING } from './ModeFrame';
import ToolGroup from './ToolGroup';

const INITIAL_PALETTE = {
  kind: 'manual',
  colors: ['#404040', '#666666', '#8C8C8C', '#B3B3B3', '#D9D9D9'].map((hex) => ({ hex }))
};

export default function ManualMode() {
  const { t } = useTranslation();
  const { isLandscape } = usePaneShape();
  const pagePadding = usePagePadding();
  const paddingBottom = useTabBarInset();
  const editor = usePaletteEditor(INITIAL_PALETTE);
  const savePalette = usePaletteStore((state) => state.savePalette);
  const [{ height: modeHeight }, handleModeLayout] = useMeasuredSize();
  const [{ height: frameHeight }, handleFrameLayout] = useMeasuredSize();
  const [isSaveSheetVisible, setIsSaveSheetVisible] = useState(false);

  async function saveDraft(name) {
    const palette = await savePalette({ ...applyDraft(INITIAL_PALETTE, editor.draft), name });
    editor.history.reset();
    return palette;
  }

  return (
    <View
      onLayout={handleModeLayout}
      style={[styles.mode, isLandscape && styles.row, pagePadding, { paddingBottom }]}
    >
      <ModeFrame onLayout={handleFrameLayout}>
        <PaletteEditor
          editor={editor}
          height={frameHeight}
          bottomOffset={modeHeight - frameHeight}
          rowPadding={FRAME_ROW_PADDING}
        />
      </ModeFrame>
      <View style={[styles.actions, !isLandscape && styles.row]}>
        <ToolGroup>
          <EditorTools editor={editor} />
        </ToolGroup>
        <Button
          title={t('common.save')}
          onPress={() => setIsSaveSheetVisible(true)}
          style={!isLandscape && styles.save}
        />
      </View>
      <SavePaletteSheet
        isVisible={isSaveSheetVisible}
        colors={editor.draft.rows}
        onSave={saveDraft}
        onClose={() => setIsSaveSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1, gap: SPACING.md, marginTop: SPACING.xs },
  row: { flexDirection: 'row' },
  actions: { flexWrap: 'wrap', gap: SPACING.sm },
  save: { flexGrow: 1, paddingHorizontal: SPACING.md }
});
