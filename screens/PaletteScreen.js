import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CanvasStatusBar from '../components/canvas/CanvasStatusBar';
import GestureHint from '../components/canvas/GestureHint';
import PaletteBar from '../components/canvas/PaletteBar';
import PalettePager from '../components/canvas/PalettePager';
import { useBarInsets } from '../hooks/useBarInsets';
import { useGestureHint } from '../hooks/useGestureHint';
import { useCanvasPalette } from '../hooks/usePalette';
import { useSettingsStore } from '../hooks/useStores';
import { useIsTabScreen } from '../hooks/useTabBarInset';

/** The Palette tab and, in split view, the second pane, which has no tab bar. */
export default function PaletteScreen() {
  const palette = useCanvasPalette();
  const layout = useSettingsStore((state) => state.defaultLayout);
  const { isHintVisible, dismissHint } = useGestureHint();
  const { contentInsets } = useBarInsets();
  const safeAreaInsets = useSafeAreaInsets();
  const bottom = useIsTabScreen() ? contentInsets.bottom : safeAreaInsets.bottom;
  const insets = useMemo(() => ({ ...contentInsets, bottom }), [contentInsets, bottom]);

  return (
    <View style={styles.screen}>
      <CanvasStatusBar hex={layout === 'circles' ? null : palette.colors[0].hex} />
      <PalettePager insets={insets} />
      <PaletteBar palette={palette} />
      {isHintVisible && <GestureHint insets={insets} onDismiss={dismissHint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
