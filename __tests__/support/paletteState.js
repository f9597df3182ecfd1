import { PACKS } from '../../libs/palette/catalog';
import { createDraft } from './drafts';

/** Returns `count` user palettes, with the ids user-0, user-1 and so on. */
export function createUserPalettes(count) {
  return Array.from({ length: count }, (_, index) =>
    createDraft({ id: `user-${index}`, name: `Palette ${index}`, packId: null })
  );
}

/** Returns the data of a palette store that holds the packs and `userPalettes`. */
export function createPaletteState(userPalettes = [], likedIds = []) {
  const palettes = PACKS.flatMap((pack) => pack.palettes).concat(userPalettes);
  return {
    userPalettes,
    palettesById: new Map(palettes.map((palette) => [palette.id, palette])),
    likedIds: new Set(likedIds)
  };
}
