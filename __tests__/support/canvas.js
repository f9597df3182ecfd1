import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTimers } from './renderApp';

const SWIPES = {
  up: ['canvas-page', { translationY: -300, velocityY: 0 }],
  down: ['canvas-page', { translationY: 300, velocityY: 0 }],
  slightlyUp: ['canvas-page', { translationY: -30, velocityY: 0 }],
  left: ['canvas-layout', { translationX: -200, velocityX: 0 }],
  right: ['canvas-layout', { translationX: 200, velocityX: 0 }]
};

export async function fireCanvasGesture(testId, event) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...event, state }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTimers(500);
}

export function swipeCanvas(direction) {
  return fireCanvasGesture(...SWIPES[direction]);
}

export function getCanvasPaletteName() {
  return screen.getByLabelText(/, insights$/).props.accessibilityLabel.replace(', insights', '');
}
