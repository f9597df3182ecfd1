import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, RADIUS } from '../../constants/theme';
import { useSettingsStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { usePane } from '../../hooks/useWindowLayout';
import PaletteCanvas from '../canvas/PaletteCanvas';

/** The live canvas of `draft`, for the pane beside the editor. */
export default function DraftPreview({ draft }) {
  const { colors } = useTheme();
  const pane = usePane();
  const insets = useSafeAreaInsets();
  const layout = useSettingsStore((state) => state.defaultLayout);

  const frameStyle = {
    left: insets.left + PAGE_MARGIN,
    top: insets.top + PAGE_MARGIN,
    borderColor: colors.border
  };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <PaletteCanvas
        palette={{ colors: draft.rows }}
        layout={layout}
        width={pane.width - insets.left - insets.right - 2 * PAGE_MARGIN}
        height={pane.height - insets.top - insets.bottom - 2 * PAGE_MARGIN}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.sheet }
});
