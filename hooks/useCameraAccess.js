import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useIsAppActive } from './useIsAppActive';

/**
 * Returns 'pending', 'granted' or 'denied'. It requests the permission on mount, and reads it again,
 * without a prompt, whenever the app becomes active, as on return from Settings.
 */
export function useCameraAccess() {
  const isAppActive = useIsAppActive();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isAnswered = Boolean(permission);

  useEffect(() => {
    if (isAppActive && isAnswered) refreshPermission();
  }, [isAppActive, isAnswered, refreshPermission]);

  if (!isAnswered) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
