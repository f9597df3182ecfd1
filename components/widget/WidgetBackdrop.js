import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { WIDGET_SIZES } from '../../constants/widget';
import { usePageColumns } from '../../hooks/usePageColumns';
import { useTheme } from '../../hooks/useTheme';
import { usePane } from '../../hooks/useWindowLayout';

const PADDING = 10;
const MAX_HEIGHT_FRACTION = 0.55;

/** Centers a widget of `size` on a panel, and scales it down to fit the page. */
export default function WidgetBackdrop({ size, children }) {
  const { colors } = useTheme();
  const pane = usePane();
  const { columnWidth } = usePageColumns();
  const { width, height } = WIDGET_SIZES[size];
  const scale = Math.min(
    1,
    (columnWidth - 2 * PADDING) / width,
    (pane.height * MAX_HEIGHT_FRACTION) / height
  );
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
