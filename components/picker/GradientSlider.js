import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FIXED_COLORS, RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { stepChannel } from '../../libs/editor/colorModels';
import { clamp } from '../../libs/math';
import GradientTrack from './GradientTrack';

const THUMB_SIZE = 32;
const THUMB_MARGIN = (SIZES.touchTarget - THUMB_SIZE) / 2;
// A drag across the track stays with the sheet's scroll view.
const ACTIVATION_OFFSETS = [-2, 2];

/** Sets `value` in the range of `channel`. A vertical slider has its maximum at the top. */
export default function GradientSlider({
  label,
  channel,
  value,
  stops,
  thumbHex,
  isVertical = false,
  onChange
}) {
  const { t } = useTranslation();
  const { maximum } = channel;
  const travelLength = useSharedValue(1);
  // While it is not null, the thumb follows the finger without waiting for a render.
  const dragFraction = useSharedValue(null);

  function selectPosition({ x, y }) {
    'worklet';
    const offset = clamp(((isVertical ? y : x) - THUMB_SIZE / 2) / travelLength.get(), 0, 1);
    const fraction = isVertical ? 1 - offset : offset;
    scheduleOnRN(onChange, fraction * maximum);
    return fraction;
  }

  const pan = Gesture.Pan()
    .onStart((event) => dragFraction.set(selectPosition(event)))
    .onUpdate((event) => dragFraction.set(selectPosition(event)))
    .onFinalize(() => dragFraction.set(null));
  const gesture = Gesture.Race(
    isVertical ? pan.activeOffsetY(ACTIVATION_OFFSETS) : pan.activeOffsetX(ACTIVATION_OFFSETS),
    Gesture.Tap().onStart(selectPosition)
  );

  const thumbStyle = useAnimatedStyle(() => {
    const distance = (dragFraction.get() ?? value / maximum) * travelLength.get();
    return { transform: [isVertical ? { translateY: -distance } : { translateX: distance }] };
  });

  function handleLayout({ nativeEvent: { layout } }) {
    travelLength.set((isVertical ? layout.height : layout.width) - THUMB_SIZE);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    onChange(stepChannel(channel, value, nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, `role="slider"` does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={channel.formatValue(value)}
        accessibilityActions={[
          { name: 'increment', label: t('editor.picker.increment') },
          { name: 'decrement', label: t('editor.picker.decrement') }
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={isVertical ? styles.vertical : styles.horizontal}
      >
        <GradientTrack stops={stops} isVertical={isVertical} />
        <Animated.View
          style={[
            styles.thumb,
            isVertical ? styles.verticalThumb : styles.horizontalThumb,
            { backgroundColor: thumbHex },
            thumbStyle
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  horizontal: { height: SIZES.touchTarget, paddingVertical: SPACING.sm },
  vertical: { width: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 4,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.capsule,
    boxShadow: SHADOWS.control,
    pointerEvents: 'none'
  },
  horizontalThumb: { left: 0, top: THUMB_MARGIN },
  verticalThumb: { left: THUMB_MARGIN, bottom: 0 }
});
