import { createStore } from 'zustand/vanilla';
import { wrapAround } from '../libs/math';

/**
 * Holds the list that the canvas pages through. The list is a snapshot of ids, so unliking a
 * palette or changing a filter does not move the page.
 */
export function createCanvasStore({ paletteStore, listDefaultPalettes }) {
  const store = createStore((set, get) => ({
    paletteIds: [],
    index: 0,
    // The pager's position. Only paging changes it, so a new selection does not scroll the canvas.
    pageNumber: 0,

    /** Selects `paletteId`, or the first palette, in `palettes`. */
    selectPalette(paletteId, palettes = listDefaultPalettes()) {
      const paletteIds = palettes.map((palette) => palette.id);
      if (paletteId && !paletteIds.includes(paletteId)) paletteIds.unshift(paletteId);
      set({ paletteIds, index: paletteId ? paletteIds.indexOf(paletteId) : 0 });
    },

    /** Always changes the palette: a list of one continues in the default list. */
    selectNextPalette() {
      if (get().paletteIds.length === 1) get().selectPalette(get().paletteIds[0]);
      set(({ index, paletteIds }) => ({ index: wrapAround(index + 1, paletteIds.length) }));
    },

    movePage(offset) {
      const { index, paletteIds, pageNumber } = get();
      set({
        index: wrapAround(index + offset, paletteIds.length),
        pageNumber: pageNumber + offset
      });
    }
  }));

  function removeDeletedPalettes(palettesById) {
    const { paletteIds, index, selectPalette } = store.getState();
    const isStored = (id) => palettesById.has(id);
    const remainingIds = paletteIds.filter(isStored);
    if (remainingIds.length === 0) {
      selectPalette(null);
    } else if (remainingIds.length < paletteIds.length) {
      const precedingCount = paletteIds.slice(0, index).filter(isStored).length;
      store.setState({ paletteIds: remainingIds, index: precedingCount % remainingIds.length });
    }
  }

  // The first load finds an empty list here, which selects the default list.
  paletteStore.subscribe(({ palettesById }, previous) => {
    if (palettesById !== previous.palettesById) removeDeletedPalettes(palettesById);
  });

  return store;
}

/** Returns the id of the palette `offset` pages from the current one. The list wraps around. */
export function getPaletteIdAtOffset({ paletteIds, index }, offset) {
  return paletteIds[wrapAround(index + offset, paletteIds.length)];
}
