import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isLastVisibleStarterPack } from '../libs/palette/catalog';
import { showErrorToast } from './toast';
import { useSettingsStore } from './useStores';
import { useUpdateSettings } from './useUpdateSettings';

export function usePackState(packId) {
  const { t } = useTranslation();
  const visiblePackIds = useSettingsStore((state) => state.visiblePackIds);
  const isNew = useSettingsStore((state) => !state.viewedPackIds.includes(packId));
  const updateSettings = useUpdateSettings();

  function setVisible(isVisible) {
    if (!isVisible && isLastVisibleStarterPack(packId, visiblePackIds)) {
      showErrorToast(t('library.lastStarterPack'));
      return;
    }
    const otherPackIds = visiblePackIds.filter((id) => id !== packId);
    updateSettings({ visiblePackIds: isVisible ? [...otherPackIds, packId] : otherPackIds });
  }

  return { isNew, isVisible: visiblePackIds.includes(packId), setVisible };
}

export function useMarkPackViewed(packId) {
  const viewedPackIds = useSettingsStore((state) => state.viewedPackIds);
  const updateSettings = useUpdateSettings();

  useEffect(() => {
    if (!viewedPackIds.includes(packId)) {
      updateSettings({ viewedPackIds: [...viewedPackIds, packId] });
    }
  }, [packId, viewedPackIds, updateSettings]);
}
