import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FIXED_COLORS, RADIUS, SHADOWS, SIZES } from '../../constants/theme';
import { usePointDrag } from '../../hooks/usePointDrag';
import { convertPointToFrame, offsetPoint } from '../../libs/photo/geometry';
import Loupe from './Loupe';

const MARKER_SIZE = 34;
const STEP = 0.05;
const OFFSETS_BY_ACTION = {
  moveUp: { x: 0, y: -STEP },
  moveDown: { x: 0, y: STEP },
  decrement: { x: -STEP, y: 0 },
  increment: { x: STEP, y: 0 }
};

/** A draggable marker. `photoRect` is where the enclosing frame displays the photo. */
function SamplePoint({ index, sample: { hex, point }, photoUri, photoRect, frameWidth, onMove }) {
  const { t } = useTranslation();
  const movePoint = useCallback((nextPoint) => onMove(index, nextPoint), [index, onMove]);
  const { width, height } = photoRect;
  const { gesture, position, isDragging } = usePointDrag({
    point,
    width,
    height,
    onMove: movePoint
  });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertPointToFrame(position.get(), photoRect);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function handleAccessibilityAction({ nativeEvent }) {
    movePoint(offsetPoint(point, OFFSETS_BY_ACTION[nativeEvent.actionName]));
  }

  const percentages = { x: Math.round(point.x * 100), y: Math.round(point.y * 100) };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('photo.point.label', { number: index + 1 })}
          aria-valuetext={t('photo.point.value', { hex, ...percentages })}
          accessibilityActions={[
            { name: 'moveUp', label: t('photo.point.moveUp') },
            { name: 'moveDown', label: t('photo.point.moveDown') },
            { name: 'decrement', label: t('photo.point.moveLeft') },
            { name: 'increment', label: t('photo.point.moveRight') }
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.target, positionStyle]}
        >
          <View style={[styles.marker, { backgroundColor: hex }]} />
        </Animated.View>
      </GestureDetector>
      {isDragging && (
        <Loupe
          hex={hex}
          position={position}
          photoUri={photoUri}
          photoRect={photoRect}
          frameWidth={frameWidth}
        />
      )}
    </>
  );
}

export default memo(SamplePoint);

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -SIZES.touchTarget / 2,
    top: -SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.capsule,
    boxShadow: `${SHADOWS.control}, 0px 0px 4px ${FIXED_COLORS.photoScrim}`
  }
});
