import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from './toast';
import { usePaletteStore } from './useStores';

export function useLike(paletteId) {
  const { t } = useTranslation();
  const isLiked = usePaletteStore((state) => state.likedIds.has(paletteId));
  const setLiked = usePaletteStore((state) => state.setLiked);

  async function toggleLike() {
    try {
      await setLiked(paletteId, !isLiked);
      impactAsync(ImpactFeedbackStyle.Light);
    } catch {
      showErrorToast(t('common.writeFailed'));
    }
  }

  return { isLiked, toggleLike };
}
