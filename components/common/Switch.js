import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FIXED_COLORS, RADIUS, SHADOWS, SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Touchable from './Touchable';

const TRACK = { width: 51, height: 31, padding: 2 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.padding;
const THUMB_TRAVEL = TRACK.width - TRACK.height;

export default function Switch({ label, value, onValueChange }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }]
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.switchTrack }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: SIZES.touchTarget },
  track: { ...TRACK, borderRadius: RADIUS.capsule },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.capsule,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOWS.control
  }
});
