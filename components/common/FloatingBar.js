import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, RADIUS, SHADOWS, SIZES } from '../../constants/theme';
import { useBarInsets } from '../../hooks/useBarInsets';
import { useTheme } from '../../hooks/useTheme';

const MAX_TOP_BAR_WIDTH = 420;

/** A capsule that floats at the 'top' or 'bottom' `edge` of its parent, inside the safe area. */
export default function FloatingBar({ edge, style, ...props }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { topBarOffset, bottomBarOffset } = useBarInsets();
  const sideOffsets = { left: insets.left + PAGE_MARGIN, right: insets.right + PAGE_MARGIN };
  const edgeStyle =
    edge === 'top'
      ? { top: topBarOffset, alignItems: 'flex-end' }
      : { bottom: bottomBarOffset, alignItems: 'center' };
  return (
    <View style={[styles.container, sideOffsets, edgeStyle]}>
      <View
        style={[styles.bar, styles[edge], { backgroundColor: colors.floatingBar }, style]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.capsule,
    boxShadow: SHADOWS.floating
  },
  top: { width: '100%', maxWidth: MAX_TOP_BAR_WIDTH, height: SIZES.topBar },
  bottom: { height: SIZES.tabBar }
});
