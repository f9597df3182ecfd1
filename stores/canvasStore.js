import { createStore } from 'zustand/vanilla';
import { wrapAround } from '../libs/math';

function isSameList(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Holds the list that the canvas pages through. The default list follows saves and pack visibility.
 * Any other is a snapshot of ids, so unliking a palette or changing a filter does not move the page.
 */
export function createCanvasStore({ paletteStore, settingsStore, listDefaultPalettes }) {
  const store = createStore((set, get) => ({
    paletteIds: [],
    isDefaultList: true,
    index: 0,
    // The pager's position. Only paging changes it, so a new selection does not scroll the canvas.
    pageNumber: 0,

    /** Selects `paletteId`, or the first palette, in `list`, or in the default list. */
    selectPalette(paletteId, list) {
      const defaultList = listDefaultPalettes();
      const paletteIds = (list ?? defaultList).map((palette) => palette.id);
      if (paletteId && !paletteIds.includes(paletteId)) paletteIds.unshift(paletteId);
      set({
        paletteIds,
        isDefaultList: !list || isSameList(list, defaultList),
        index: paletteId ? paletteIds.indexOf(paletteId) : 0
      });
    },

    /** Keeps the current palette. */
    selectDefaultList() {
      get().selectPalette(getPaletteIdAtOffset(get(), 0));
    },

    /** Always changes the palette: a list of one continues in the default list. */
    selectNextPalette() {
      if (get().paletteIds.length === 1) get().selectDefaultList();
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

  /** Keeps the palettes that pass `isListed`. When the current one fails, the next takes its place. */
  function updateList(isListed) {
    const { paletteIds, index, isDefaultList, selectPalette } = store.getState();
    const currentId = paletteIds.slice(index).find(isListed) ?? paletteIds.find(isListed);
    if (isDefaultList || !currentId) {
      selectPalette(currentId);
    } else {
      const remainingIds = paletteIds.filter(isListed);
      store.setState({ paletteIds: remainingIds, index: remainingIds.indexOf(currentId) });
    }
  }

  paletteStore.subscribe(({ palettesById }, previous) => {
    if (palettesById !== previous.palettesById) updateList((id) => palettesById.has(id));
  });

  settingsStore.subscribe(({ visiblePackIds }, previous) => {
    if (visiblePackIds === previous.visiblePackIds || !store.getState().isDefaultList) return;
    const visibleIds = new Set(listDefaultPalettes().map((palette) => palette.id));
    updateList((id) => visibleIds.has(id));
  });

  return store;
}

/** Returns the id of the palette `offset` pages from the current one. The list wraps around. */
export function getPaletteIdAtOffset({ paletteIds, index }, offset) {
  return paletteIds[wrapAround(index + offset, paletteIds.length)];
}
