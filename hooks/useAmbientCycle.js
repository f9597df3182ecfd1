import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useIsAppActive } from './useIsAppActive';
import { useCanvasStore } from './useStores';

const INTERVAL_MS = 8000;

/** Keeps the screen on and advances the canvas palette, while the app is in the foreground. */
export function useAmbientCycle() {
  const selectNextPalette = useCanvasStore((state) => state.selectNextPalette);
  const isAppActive = useIsAppActive();
  useKeepAwake('ambient', { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!isAppActive) return undefined;
    const timer = setInterval(selectNextPalette, INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive, selectNextPalette]);
}
