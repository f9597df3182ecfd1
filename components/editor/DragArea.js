import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

/**
 * Starts reordering the enclosing row after a vertical drag of `activationDistance`. `listGesture`
 * is the list's own pan gesture, which moves the row from then on.
 */
export default function DragArea({ listGesture, activationDistance, isEnabled = true, ...props }) {
  const startDrag = useReorderableDrag();
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetY([-activationDistance, activationDistance])
    .simultaneousWithExternalGesture(listGesture)
    .runOnJS(true)
    .onStart(startDrag);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
