import { useTranslation } from 'react-i18next';
import { COLOR_COUNT_SAMPLE, PACK_COVERS } from '../constants/covers';
import { COLOR_COUNTS, KINDS, MOODS } from '../constants/palette';
import { HUE_FAMILY_SWATCHES } from '../libs/color/hueFamily';
import { PACKS } from '../libs/palette/catalog';
import { useBrowseStore, useSettingsStore } from './useStores';

const KIND_ICONS = {
  curated: 'library-outline',
  generated: 'color-wand-outline',
  manual: 'create-outline',
  photo: 'image-outline'
};

/** Returns the options of each filter, by filter key. An option has a value, a title and a picture. */
export function useFilterOptions() {
  const { t } = useTranslation();
  const visiblePackIds = useSettingsStore((state) => state.visiblePackIds);
  const selectedPackId = useBrowseStore((state) => state.filters.packId);
  const packs = PACKS.filter(({ id }) => visiblePackIds.includes(id) || id === selectedPackId);

  return {
    mood: MOODS.map((value) => ({
      value,
      title: t(`common.moods.${value}`),
      coverHexes: PACK_COVERS[value]
    })),
    kind: KINDS.map((value) => ({
      value,
      title: t(`common.kinds.${value}`),
      icon: KIND_ICONS[value]
    })),
    colorCount: COLOR_COUNTS.map((value) => ({
      value,
      title: t('common.colorCount', { count: value }),
      stripHexes: COLOR_COUNT_SAMPLE.slice(0, value)
    })),
    hueFamily: Object.entries(HUE_FAMILY_SWATCHES).map(([value, swatch]) => ({
      value,
      swatch,
      title: t(`common.colorWords.${value}`)
    })),
    packId: packs.map((pack) => ({
      value: pack.id,
      title: pack.name,
      coverHexes: PACK_COVERS[pack.id]
    }))
  };
}
