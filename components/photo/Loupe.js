import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SAMPLED_IMAGE_SIZE, WINDOW_RADIUS } from '../../constants/photo';
import { FIXED_COLORS, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { getLabelColor } from '../../libs/color/contrast';
import { convertPointToFrame, getLoupeCenter } from '../../libs/photo/geometry';
import Text from '../common/Text';

const LOUPE_RADIUS = 52;
const BORDER_WIDTH = 4;
const FINGER_DISTANCE = 84;
const MAGNIFICATION = 2;
const LENS_SIZE = 2 * (LOUPE_RADIUS - BORDER_WIDTH);
const READOUT_HEIGHT = 36;
// Where the lens shows the sampled spot: the middle of the part above the readout.
const FOCUS = { x: LENS_SIZE / 2, y: (LENS_SIZE - READOUT_HEIGHT) / 2 + 2 };
const WINDOW_FRACTION = (2 * WINDOW_RADIUS + 1) / SAMPLED_IMAGE_SIZE;

/** Magnifies what the finger covers at the shared value `position`, above the sampled color. */
export default function Loupe({ hex, position, photoUri, photoRect, frameWidth }) {
  const width = photoRect.width * MAGNIFICATION;
  const height = photoRect.height * MAGNIFICATION;
  const labelColor = getLabelColor(hex);

  const loupeStyle = useAnimatedStyle(() => {
    const finger = convertPointToFrame(position.get(), photoRect);
    const { x, y } = getLoupeCenter({
      finger,
      frameWidth,
      radius: LOUPE_RADIUS,
      distance: FINGER_DISTANCE
    });
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const photoStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return { transform: [{ translateX: -x * width }, { translateY: -y * height }] };
  });

  const windowSize = Math.max(width, height) * WINDOW_FRACTION;
  const windowStyle = {
    left: FOCUS.x - windowSize / 2,
    top: FOCUS.y - windowSize / 2,
    width: windowSize,
    height: windowSize,
    borderColor: labelColor
  };
  return (
    <Animated.View aria-hidden style={[styles.loupe, loupeStyle]}>
      <View style={[styles.lens, { backgroundColor: hex }]}>
        <Animated.Image
          source={{ uri: photoUri }}
          fadeDuration={0}
          style={[styles.photo, { width, height }, photoStyle]}
        />
        <View style={[styles.window, windowStyle]} />
        <View style={[styles.readout, { backgroundColor: hex }]}>
          <Text variant="smallHex" color={labelColor} allowFontScaling={false} style={styles.hex}>
            {hex}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    left: -LOUPE_RADIUS,
    top: -LOUPE_RADIUS,
    zIndex: 1,
    padding: BORDER_WIDTH,
    borderRadius: RADIUS.capsule,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: `${SHADOWS.control}, ${SHADOWS.floating}`,
    pointerEvents: 'none'
  },
  lens: {
    justifyContent: 'flex-end',
    width: LENS_SIZE,
    height: LENS_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.capsule
  },
  photo: { position: 'absolute', left: FOCUS.x, top: FOCUS.y },
  window: { position: 'absolute', borderWidth: 1.5, borderRadius: SPACING.xs },
  readout: {
    alignItems: 'center',
    height: READOUT_HEIGHT,
    paddingTop: 1,
    borderTopWidth: 2,
    borderColor: FIXED_COLORS.white
  },
  hex: { fontSize: 13 }
});
