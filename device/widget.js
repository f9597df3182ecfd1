import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

const FandeckWidget = requireNativeModule('FandeckWidget');

export const widget = {
  /** Stores the snapshot where the widgets read it, and redraws them. */
  publishSnapshot: (snapshotJson) => FandeckWidget.publishSnapshot(snapshotJson),
  /** Only Android launchers let an app offer to add its widget. */
  isPinSupported: () => Platform.OS === 'android' && FandeckWidget.isPinSupported(),
  requestPin: (size) => FandeckWidget.requestPin(size)
};
