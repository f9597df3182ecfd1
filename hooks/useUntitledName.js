import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findUnusedName } from '../libs/palette/names';
import { usePaletteStore } from './useStores';

/** Returns the first "Untitled N" that none of the user's palettes has. */
export function useUntitledName() {
  const { t } = useTranslation();
  const userPalettes = usePaletteStore((state) => state.userPalettes);
  return useMemo(
    () => findUnusedName(userPalettes, (number) => t('common.untitled', { number })),
    [userPalettes, t]
  );
}
