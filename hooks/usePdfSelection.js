import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PDF_PAGE_COUNT } from '../constants/export';
import { filterPalettes } from '../libs/palette/filterPalettes';
import { showToast } from './toast';
import { useScopePalettes } from './useScopePalettes';
import { usePaletteStore } from './useStores';

function findPalettes(ids, palettesById) {
  return ids.map((id) => palettesById.get(id)).filter(Boolean);
}

/**
 * The searchable list of the PDF builder, with the palette `pinnedId` first and selected.
 * `selectedPalettes` is in the order of selection, which is the order of the pages.
 */
export function usePdfSelection(pinnedId) {
  const { t } = useTranslation();
  const palettesById = usePaletteStore((state) => state.palettesById);
  const [selectedIds, setSelectedIds] = useState(pinnedId ? [pinnedId] : []);
  const [scope, setScope] = useState('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const scopePalettes = useScopePalettes(scope === 'selected' ? 'all' : scope);

  // In split view, the canvas beside an open builder can send it another palette.
  const [previousPinnedId, setPreviousPinnedId] = useState(pinnedId);
  if (pinnedId && pinnedId !== previousPinnedId) {
    setPreviousPinnedId(pinnedId);
    setSelectedIds([...new Set([...selectedIds, pinnedId])].slice(0, MAX_PDF_PAGE_COUNT));
  }

  // A sync can delete a palette after it was selected.
  const selectedPalettes = useMemo(
    () => findPalettes(selectedIds, palettesById),
    [selectedIds, palettesById]
  );

  const palettes = scope === 'selected' ? selectedPalettes : scopePalettes;
  const pinnedPalette = scope === 'all' ? palettesById.get(pinnedId) : undefined;
  const listedPalettes = useMemo(() => {
    const orderedPalettes = pinnedPalette ? [...new Set([pinnedPalette, ...palettes])] : palettes;
    return filterPalettes(orderedPalettes, { query: deferredQuery });
  }, [pinnedPalette, palettes, deferredQuery]);

  function selectPalettes(palettes) {
    const ids = [...new Set([...selectedPalettes, ...palettes].map((palette) => palette.id))];
    if (ids.length > MAX_PDF_PAGE_COUNT) {
      showToast({ message: t('export.pdf.limitReached', { count: MAX_PDF_PAGE_COUNT }) });
    }
    setSelectedIds(ids.slice(0, MAX_PDF_PAGE_COUNT));
  }

  function togglePalette(palette) {
    if (selectedIds.includes(palette.id)) {
      setSelectedIds(selectedIds.filter((id) => id !== palette.id));
    } else {
      selectPalettes([palette]);
    }
  }

  return {
    scope,
    setScope,
    query,
    setQuery,
    listedPalettes,
    selectedPalettes,
    togglePalette,
    selectListedPalettes: () => selectPalettes(listedPalettes),
    clearSelection: () => setSelectedIds([])
  };
}
