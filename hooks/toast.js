import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const TOAST_DURATIONS_MS = { confirmation: 2000, error: 5000, withAction: 7000 };

function presentToast(toast) {
  showMessage(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** `swatch` is a hex to draw beside the message, and `action` is `{ label, onPress }`. */
export function showToast({ message, swatch, action }) {
  const duration = action ? TOAST_DURATIONS_MS.withAction : TOAST_DURATIONS_MS.confirmation;
  presentToast({ message, swatch, action, duration });
}

export function showErrorToast(message) {
  presentToast({ message, isError: true, duration: TOAST_DURATIONS_MS.error });
}
