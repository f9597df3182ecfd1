import { PACKS } from './catalog';

export const SCOPES = ['all', 'mine', 'liked'];

/** Takes one palette from each pack in turn, so that adjacent palettes differ in mood. */
function interleavePacks(packs) {
  const roundCount = Math.max(0, ...packs.map((pack) => pack.palettes.length));
  const palettes = [];
  for (let index = 0; index < roundCount; index += 1) {
    for (const pack of packs) {
      if (index < pack.palettes.length) palettes.push(pack.palettes[index]);
    }
  }
  return palettes;
}

function listLikedPalettes({ palettesById, likedIds }) {
  return [...likedIds]
    .reverse()
    .map((id) => palettesById.get(id))
    .filter(Boolean);
}

function listAllPalettes({ userPalettes, palettesById, likedIds, visiblePackIds }) {
  const visiblePacks = PACKS.filter((pack) => visiblePackIds.includes(pack.id));
  const likedInHiddenPacks = listLikedPalettes({ palettesById, likedIds }).filter(
    ({ packId }) => packId !== null && !visiblePackIds.includes(packId)
  );
  return userPalettes.concat(interleavePacks(visiblePacks), likedInHiddenPacks);
}

/** `sources` is `{ userPalettes, palettesById, likedIds, visiblePackIds }`. */
export function listScopePalettes(scope, sources) {
  if (scope === 'mine') return sources.userPalettes;
  return scope === 'liked' ? listLikedPalettes(sources) : listAllPalettes(sources);
}
