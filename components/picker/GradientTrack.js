import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS } from '../../constants/theme';
import RoundedFrame from '../common/RoundedFrame';

const LEFT_TO_RIGHT = { x1: 0, y1: 0, x2: 1, y2: 0 };
const BOTTOM_TO_TOP = { x1: 0, y1: 1, x2: 0, y2: 0 };

/** A capsule filled with the evenly spaced hex colors in `stops`. */
export default function GradientTrack({ stops, isVertical }) {
  const gradientId = useId();
  return (
    <RoundedFrame radius={RADIUS.capsule} style={styles.track}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} {...(isVertical ? BOTTOM_TO_TOP : LEFT_TO_RIGHT)}>
            {stops.map((hex, index) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={hex} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </RoundedFrame>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, pointerEvents: 'none' }
});
