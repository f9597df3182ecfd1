import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/**
 * Syncs now, on every return to the foreground and on every change of connection. The run after a
 * lost connection fails at once, which is what shows "Offline". Returns a function that stops it.
 */
export function startSyncTriggers({ syncNow, cancelSync }) {
  let wasConnected = null;
  const subscriptions = [
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') syncNow();
    }),
    addNetworkStateListener(({ isConnected }) => {
      // Android also reports changes of signal strength.
      if (isConnected !== wasConnected) syncNow();
      wasConnected = isConnected;
    })
  ];
  syncNow();

  return function stopSyncTriggers() {
    subscriptions.forEach((subscription) => subscription.remove());
    cancelSync();
  };
}
