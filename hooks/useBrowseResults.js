import { useMemo } from 'react';
import { filterPalettes } from '../libs/palette/filterPalettes';
import { useScopePalettes } from './useScopePalettes';
import { useSearchKeyPrefetch } from './useSearchKeyPrefetch';
import { useBrowseStore } from './useStores';

export function useBrowseResults() {
  const { scope, query, filters } = useBrowseStore();
  const scopePalettes = useScopePalettes(scope);
  const palettes = useMemo(
    () => filterPalettes(scopePalettes, { query, filters }),
    [scopePalettes, query, filters]
  );
  const prefetchSearchKeys = useSearchKeyPrefetch(scopePalettes);
  return { palettes, prefetchSearchKeys, isScopeEmpty: scopePalettes.length === 0 };
}
