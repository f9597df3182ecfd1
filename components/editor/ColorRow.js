import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';
import Readout from '../canvas/Readout';
import Touchable from '../common/Touchable';

// Rows resize in step with the picker's sheet.
const TIMING = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };
export const MIN_READOUT_ROW_HEIGHT = 18;
const MIN_STACKED_ROW_HEIGHT = 40;
const MIN_FULL_SIZE_ROW_HEIGHT = 72;

function getReadoutBounds(rowHeight) {
  if (rowHeight < MIN_STACKED_ROW_HEIGHT) return { maxWidth: 150, maxHeight: rowHeight * 0.85 };
  return { maxWidth: rowHeight < MIN_FULL_SIZE_ROW_HEIGHT ? 74 : 100, maxHeight: rowHeight };
}

/**
 * A full-width band of `hex`. Its readout is a button that takes the other props, and `children`
 * follow it. `padding` is `{ left, right }`.
 */
export default function ColorRow({ hex, height, padding, style, children, ...buttonProps }) {
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, TIMING) }));
  return (
    <Animated.View style={[styles.row, { backgroundColor: hex }, heightStyle]}>
      <Touchable style={[styles.readout, { paddingLeft: padding.left }, style]} {...buttonProps}>
        {height >= MIN_READOUT_ROW_HEIGHT && <Readout hex={hex} {...getReadoutBounds(height)} />}
      </Touchable>
      <View style={[styles.controls, { paddingRight: padding.right }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden' },
  readout: { flexGrow: 1, justifyContent: 'center' },
  controls: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' }
});
