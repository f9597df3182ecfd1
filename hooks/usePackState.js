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

  function getNextPackIds(packIds, isVisible) {
    if (!isVisible && isLastVisibleStarterPack(packId, packIds)) {
      showErrorToast(t('library.lastStarterPack'));
      return packIds;
    }
    const otherPackIds = packIds.filter((id) => id !== packId);
    return isVisible ? [...otherPackIds, packId] : otherPackIds;
  }

  function setVisible(isVisible) {
    updateSettings((settings) => ({
      visiblePackIds: getNextPackIds(settings.visiblePackIds, isVisible)
    }));
  }

  return { isNew, isVisible: visiblePackIds.includes(packId), setVisible };
}
