import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { offsetPoint } from '../libs/photo/geometry';

// A tap must not replace the extracted color.
const MIN_DRAG_DISTANCE = 3;

/**
 * Drags `point` (0..1 fractions) across a photo that is displayed at `width` x `height`. `position`
 * is a shared value that follows the finger on the UI thread, ahead of the calls of `onMove(point)`.
 */
export function usePointDrag({ point, width, height, onMove }) {
  const position = useSharedValue(point);
  // A pan's own translation starts at activation, which would leave the marker behind the finger.
  const touchStart = useSharedValue(null);
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) position.set(point);
  }, [isDragging, point, position]);

  const gesture = useMemo(() => {
    function finishDrag() {
      setIsDragging(false);
      impactAsync(ImpactFeedbackStyle.Light);
    }

    return Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin(({ absoluteX, absoluteY }) => {
        touchStart.set({ x: absoluteX, y: absoluteY, point: position.get() });
      })
      .onStart(() => scheduleOnRN(setIsDragging, true))
      .onUpdate(({ absoluteX, absoluteY }) => {
        const start = touchStart.get();
        const offset = { x: (absoluteX - start.x) / width, y: (absoluteY - start.y) / height };
        const nextPoint = offsetPoint(start.point, offset);
        position.set(nextPoint);
        scheduleOnRN(onMove, nextPoint);
      })
      .onEnd(() => scheduleOnRN(finishDrag));
  }, [width, height, onMove, position, touchStart]);

  return { gesture, position, isDragging };
}
