import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../constants/theme';
import { clamp } from '../libs/math';

const ACTIVATION_OFFSETS = [-14, 14];
const SWIPE_DISTANCE = 70;
// A release counts as if the finger had continued at its velocity for this many seconds.
const VELOCITY_PROJECTION_SECONDS = 0.15;
const LONG_PRESS_DURATION_MS = 500;

/** Returns 1 for a swipe up or left, -1 for a swipe down or right, and 0 for a short drag. */
function getSwipeOffset(translation, velocity) {
  'worklet';
  const distance = translation + velocity * VELOCITY_PROJECTION_SECONDS;
  return Math.abs(distance) < SWIPE_DISTANCE ? 0 : -Math.sign(distance);
}

/**
 * Returns the canvas `gesture` and `position`, a shared value in pages that follows the finger and
 * settles on `pageNumber`.
 */
export function usePagerGesture({ pageNumber, pageHeight, movePage, cycleLayout, openEditor }) {
  const position = useSharedValue(pageNumber);
  const targetPage = useSharedValue(pageNumber);

  useEffect(() => {
    if (targetPage.get() === pageNumber) return;
    targetPage.set(pageNumber);
    position.set(withSpring(pageNumber, SPRING));
  }, [pageNumber, position, targetPage]);

  const gesture = useMemo(() => {
    const pageGesture = Gesture.Pan()
      .withTestId('canvas-page')
      .activeOffsetY(ACTIVATION_OFFSETS)
      .onChange((event) => {
        const page = targetPage.get();
        position.set(clamp(position.get() - event.changeY / pageHeight, page - 1, page + 1));
      })
      .onEnd((event, isReleased) => {
        const offset = isReleased ? getSwipeOffset(event.translationY, event.velocityY) : 0;
        const page = targetPage.get() + offset;
        targetPage.set(page);
        // Only the target's neighbors are mounted, and fast swipes can leave `position` beyond them.
        position.set(clamp(position.get(), page - 1, page + 1));
        position.set(withSpring(page, { ...SPRING, velocity: -event.velocityY / pageHeight }));
        if (offset !== 0) scheduleOnRN(movePage, offset);
      });

    const layoutGesture = Gesture.Pan()
      .withTestId('canvas-layout')
      .activeOffsetX(ACTIVATION_OFFSETS)
      .onEnd((event, isReleased) => {
        const offset = getSwipeOffset(event.translationX, event.velocityX);
        if (isReleased && offset !== 0) scheduleOnRN(cycleLayout, offset);
      });

    const editGesture = Gesture.LongPress()
      .withTestId('canvas-edit')
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(() => scheduleOnRN(openEditor));

    return Gesture.Race(pageGesture, layoutGesture, editGesture);
  }, [pageHeight, position, targetPage, movePage, cycleLayout, openEditor]);

  return { gesture, position };
}
