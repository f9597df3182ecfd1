import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from './toast';
import { usePaletteStore } from './useStores';

/** Returns a function that deletes a user palette and offers Undo in a toast. */
export function useDeletePalette() {
  const { t } = useTranslation();
  const deletePalette = usePaletteStore((state) => state.deletePalette);
  const restorePalette = usePaletteStore((state) => state.restorePalette);

  function offerUndo(message, paletteId, deletion) {
    const undoDeletion = () =>
      restorePalette(paletteId, deletion).catch(() =>
        offerUndo(t('browse.restoreFailed'), paletteId, deletion)
      );
    showToast({ message, action: { label: t('common.undo'), onPress: undoDeletion } });
  }

  return async function deleteWithUndo({ id, name }) {
    try {
      offerUndo(t('browse.deleted', { name }), id, await deletePalette(id));
    } catch {
      showErrorToast(t('common.writeFailed'));
    }
  };
}
