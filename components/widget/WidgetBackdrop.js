import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { WIDGET_SIZES } from '../../constants/widget';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTheme } from '../../hooks/useTheme';
import { usePane } from '../../hooks/useWindowLayout';

const PADDING = 10;

/** Centers a widget of `size` on a panel, and scales it down when the page is narrower. */
export default function WidgetBackdrop({ size, children }) {
  const { colors } = useTheme();
  const pane = usePane();
  const { paddingLeft, paddingRight } = usePagePadding();
  const { width, height } = WIDGET_SIZES[size];
  const scale = Math.min(1, (pane.width - paddingLeft - paddingRight - 2 * PADDING) / width);
  const panelStyle = {
    height: height * scale + 2 * PADDING,
    backgroundColor: colors.controlBackground
  };

  return (
    <View style={[styles.panel, panelStyle]}>
      <View style={{ transform: [{ scale }] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sheet + SPACING.xs }
});
