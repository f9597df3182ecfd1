import '../support/mockDeviceModules';
import { hinge } from '../../device/hinge';

test('a device without a hinge reports null', () => {
  const listener = jest.fn();
  const unsubscribe = hinge.subscribe(listener);
  unsubscribe();
  expect(listener.mock.calls).toEqual([[null]]);
});
