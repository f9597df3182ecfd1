import { useEffect } from 'react';
import { useSettingsStore } from './useStores';
import { useUpdateSettings } from './useUpdateSettings';

export function useMarkPackViewed(packId) {
  const viewedPackIds = useSettingsStore((state) => state.viewedPackIds);
  const updateSettings = useUpdateSettings();

  useEffect(() => {
    if (!viewedPackIds.includes(packId)) {
      updateSettings({ viewedPackIds: [...viewedPackIds, packId] });
    }
  }, [packId, viewedPackIds, updateSettings]);
}
