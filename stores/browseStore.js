import { createStore } from 'zustand/vanilla';
import { EMPTY_FILTERS } from '../libs/palette/filterPalettes';

/** Holds what Browse lists: a scope, a search query and the filters. */
export function createBrowseStore() {
  return createStore((set) => ({
    scope: 'all',
    query: '',
    filters: EMPTY_FILTERS,
    setScope: (scope) => set({ scope }),
    setQuery: (query) => set({ query }),
    setFilter: (key, value) => set(({ filters }) => ({ filters: { ...filters, [key]: value } })),
    clearSearch: () => set({ query: '', filters: EMPTY_FILTERS }),
    searchAllPalettes: (query) => set({ scope: 'all', query, filters: EMPTY_FILTERS })
  }));
}
