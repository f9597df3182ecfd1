import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from './toast';
import { useSettingsStore } from './useStores';

/** Returns `updateSettings(update)`, which reports a failed write in a toast. */
export function useUpdateSettings() {
  const { t } = useTranslation();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return useCallback(
    (update) => updateSettings(update).catch(() => showErrorToast(t('common.writeFailed'))),
    [t, updateSettings]
  );
}
