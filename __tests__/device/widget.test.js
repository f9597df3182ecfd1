import { Platform } from 'react-native';
import { nativeModules } from '../support/mockDeviceModules';
import { widget } from '../../device/widget';

test('the snapshot reaches the native module as text', async () => {
  await widget.publishSnapshot('{"version":1}');
  expect(nativeModules.FandeckWidget.publishSnapshot).toHaveBeenCalledWith('{"version":1}');
});

test('only Android can pin a widget', () => {
  expect(widget.isPinSupported()).toBe(Platform.OS === 'android');
});
