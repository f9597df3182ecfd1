import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from './toast';
import { useContainer } from './useContainer';

/** Returns `copyText(text, { swatch, message })`. The default toast message is "Copied <text>". */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useContainer().services;

  return useCallback(
    async (text, { swatch, message = t('common.copied', { text }) } = {}) => {
      try {
        await clipboard.writeText(text);
      } catch {
        showErrorToast(t('common.copyFailed'));
        return;
      }
      impactAsync(ImpactFeedbackStyle.Light);
      showToast({ message, swatch });
    },
    [clipboard, t]
  );
}
