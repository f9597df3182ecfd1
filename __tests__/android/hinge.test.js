import { emitNativeEvent, nativeState } from '../support/mockDeviceModules';
import { hinge } from '../../device/hinge';

const VERTICAL_HINGE = { orientation: 'vertical', x: 540, y: 0, width: 28, height: 720 };

function changeHinge(nextHinge) {
  nativeState.hinge = nextHinge;
  emitNativeEvent('onHingeChange');
}

test('a listener receives the current hinge and then each change', () => {
  const listener = jest.fn();
  changeHinge(VERTICAL_HINGE);
  hinge.subscribe(listener);
  changeHinge(null);
  expect(listener.mock.calls).toEqual([[VERTICAL_HINGE], [null]]);
});

test('a listener receives no change after it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = hinge.subscribe(listener);
  unsubscribe();
  changeHinge(VERTICAL_HINGE);
  expect(listener).not.toHaveBeenCalledWith(VERTICAL_HINGE);
});
