import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useIsAppActive } from './useIsAppActive';

async function readAccess(getPermission) {
  try {
    return (await getPermission()).granted ? 'granted' : 'denied';
  } catch {
    return 'denied';
  }
}

/**
 * Returns 'pending', 'granted' or 'denied'. It requests the permission on mount, and reads it again,
 * without a prompt, whenever the app becomes active, as on return from Settings.
 */
export function useCameraAccess() {
  const isAppActive = useIsAppActive();
  const [access, setAccess] = useState('pending');
  const isAnswered = access !== 'pending';

  useEffect(() => {
    readAccess(Camera.requestCameraPermissionsAsync).then(setAccess);
  }, []);

  useEffect(() => {
    if (isAppActive && isAnswered) readAccess(Camera.getCameraPermissionsAsync).then(setAccess);
  }, [isAppActive, isAnswered]);

  return access;
}
