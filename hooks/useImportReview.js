import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_COLOR_COUNT } from '../constants/palette';
import { ROUTES } from '../constants/routes';
import { showToast } from './toast';
import { useAppNavigation } from './useAppNavigation';
import { useSingleSave } from './useSingleSave';
import { useBrowseStore, usePaletteStore } from './useStores';

/** Holds which of `drafts` are selected, and saves them. A one-color draft opens in the editor. */
export function useImportReview(drafts) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const savePalettes = usePaletteStore((state) => state.savePalettes);
  const setScope = useBrowseStore((state) => state.setScope);
  const clearSearch = useBrowseStore((state) => state.clearSearch);
  const [excludedDrafts, setExcludedDrafts] = useState(new Set());
  const { status, runSave } = useSingleSave();

  const selectedDrafts = drafts.filter((draft) => !excludedDrafts.has(draft));
  const savableDrafts = selectedDrafts.filter((draft) => draft.colors.length >= MIN_COLOR_COUNT);
  const oneColorDraft = selectedDrafts.find((draft) => draft.colors.length < MIN_COLOR_COUNT);
  const isAllSelected = selectedDrafts.length === drafts.length;

  function toggleDraft(draft) {
    const nextDrafts = new Set(excludedDrafts);
    if (!nextDrafts.delete(draft)) nextDrafts.add(draft);
    setExcludedDrafts(nextDrafts);
  }

  function showSavedPalettes() {
    clearSearch();
    setScope('mine');
    openScreen(ROUTES.browse);
    showToast({ message: t('import.saved', { count: savableDrafts.length }) });
  }

  function openOneColorDraft() {
    if (oneColorDraft) openScreen(ROUTES.editor, { palette: oneColorDraft });
  }

  async function saveDrafts() {
    await savePalettes(savableDrafts);
    showSavedPalettes();
    openOneColorDraft();
  }

  return {
    status,
    isAllSelected,
    savableCount: savableDrafts.length,
    opensEditorOnly: savableDrafts.length === 0 && Boolean(oneColorDraft),
    isSelected: (draft) => !excludedDrafts.has(draft),
    toggleDraft,
    toggleAllDrafts: () => setExcludedDrafts(new Set(isAllSelected ? drafts : [])),
    saveSelection: () => (savableDrafts.length > 0 ? runSave(saveDrafts) : openOneColorDraft())
  };
}
