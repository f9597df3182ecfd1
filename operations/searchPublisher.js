import { listScopePalettes } from '../libs/palette/scopes';
import { createSearchIndexer } from './searchIndexer';
import { startPublisher } from './startPublisher';

/** Keeps the palettes of Browse in system search. Returns a function that stops publishing. */
export function startSearchPublisher({ services, paletteStore, settingsStore }) {
  const updateSearchIndex = createSearchIndexer(services.searchIndex);

  function selectInputs() {
    const { userPalettes, palettesById, likedIds } = paletteStore.getState();
    const { visiblePackIds } = settingsStore.getState();
    return { userPalettes, palettesById, likedIds, visiblePackIds };
  }

  function publishSearchItems(inputs) {
    return updateSearchIndex(listScopePalettes('all', inputs));
  }

  const stores = [paletteStore, settingsStore];
  return startPublisher({ stores, selectInputs, publish: publishSearchItems });
}
