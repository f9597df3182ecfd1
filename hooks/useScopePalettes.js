import { useMemo } from 'react';
import { listScopePalettes } from '../libs/palette/scopes';
import { usePaletteStore, useSettingsStore } from './useStores';

/** `scope` is 'all', 'mine' or 'liked'. */
export function useScopePalettes(scope) {
  const { userPalettes, palettesById, likedIds } = usePaletteStore();
  const visiblePackIds = useSettingsStore((state) => state.visiblePackIds);
  return useMemo(
    () => listScopePalettes(scope, { userPalettes, palettesById, likedIds, visiblePackIds }),
    [scope, userPalettes, palettesById, likedIds, visiblePackIds]
  );
}
