import { PACK_FILES } from '../../constants/packs';
import { createPalette } from './createPalette';

function createPack(packFile) {
  const publishedTime = new Date(packFile.publishedAt).toISOString();
  const palettes = packFile.palettes.map(({ id, name, mood, colors, colorNames }) =>
    createPalette({
      id,
      name,
      mood,
      colors: colors.map((hex, index) => ({ hex, name: colorNames?.[index] ?? null })),
      kind: 'curated',
      packId: packFile.id,
      createdAt: publishedTime,
      updatedAt: publishedTime
    })
  );
  return { ...packFile, palettes };
}

export const PACKS = PACK_FILES.map(createPack);
export const STARTER_PACK_IDS = PACKS.filter((pack) => pack.isStarter).map((pack) => pack.id);

export function findPack(packId) {
  return PACKS.find((pack) => pack.id === packId);
}

export function isLastVisibleStarterPack(packId, visiblePackIds) {
  const visibleStarterIds = STARTER_PACK_IDS.filter((id) => visiblePackIds.includes(id));
  return visibleStarterIds.length === 1 && visibleStarterIds[0] === packId;
}
