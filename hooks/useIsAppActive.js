import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsAppActive() {
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active')
    );
    return () => subscription.remove();
  }, []);

  return isActive;
}
