import { useCallback, useEffect } from 'react';
import { DEFAULT_LAYOUT } from '../constants/palette';
import { useCanvasStore, useSettingsStore } from './useStores';
import { useUpdateSettings } from './useUpdateSettings';

/** The hint shows until the user dismisses it, swipes to another palette or changes the layout. */
export function useGestureHint() {
  const isHintVisible = useSettingsStore((state) => !state.hasSeenGestureHint);
  const hasChangedLayout = useSettingsStore((state) => state.defaultLayout !== DEFAULT_LAYOUT);
  const hasPaged = useCanvasStore((state) => state.pageNumber !== 0);
  const updateSettings = useUpdateSettings();
  const dismissHint = useCallback(
    () => updateSettings({ hasSeenGestureHint: true }),
    [updateSettings]
  );

  useEffect(() => {
    if (isHintVisible && (hasPaged || hasChangedLayout)) dismissHint();
  }, [isHintVisible, hasPaged, hasChangedLayout, dismissHint]);

  return { isHintVisible, dismissHint };
}
