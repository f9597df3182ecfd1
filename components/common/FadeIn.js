import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';

/** A view that fades in on mount, under Reduce Motion too. A `duration` of 0 shows it at once. */
export default function FadeIn({ duration = DURATIONS_MS.fade, style, ...props }) {
  const opacity = useSharedValue(duration === 0 ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration, reduceMotion: ReduceMotion.Never }));
  }, [duration, opacity]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
