import { createStore } from 'zustand/vanilla';
import { PACKS } from '../libs/palette/catalog';
import { createUserPalette } from '../libs/palette/createPalette';
import { createId } from '../operations/createId';

function indexPalettes(userPalettes) {
  const palettesById = new Map();
  for (const palettes of [...PACKS.map((pack) => pack.palettes), userPalettes]) {
    for (const palette of palettes) palettesById.set(palette.id, palette);
  }
  return { userPalettes, palettesById };
}

function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

function mergePalettes({ userPalettes, palettesById }, storedPalettes) {
  const storedById = new Map(storedPalettes.map((palette) => [palette.id, palette]));
  const addedPalettes = storedPalettes.filter((palette) => !palettesById.has(palette.id));
  const existingPalettes = userPalettes.map((palette) => storedById.get(palette.id) ?? palette);
  return indexPalettes(addedPalettes.concat(existingPalettes).sort(compareNewestFirst));
}

/**
 * Mirrors the palettes and likes in SQLite. State changes only after its write has succeeded, so
 * an action that rejects leaves the screen unchanged.
 */
export function createPaletteStore({ paletteRepository, likeRepository, onLocalWrite }) {
  return createStore((set, get) => {
    function updateLikedIds(paletteId, isLiked) {
      const likedIds = new Set(get().likedIds);
      if (isLiked) likedIds.add(paletteId);
      else likedIds.delete(paletteId);
      return { likedIds };
    }

    function applyLocalWrite(changes) {
      set(changes);
      onLocalWrite();
    }

    return {
      ...indexPalettes([]),
      likedIds: new Set(),

      async load() {
        const [userPalettes, likedIds] = await Promise.all([
          paletteRepository.listPalettes(),
          likeRepository.listLikedIds()
        ]);
        set({ ...indexPalettes(userPalettes), likedIds: new Set(likedIds) });
      },

      async savePalettes(drafts) {
        const palettes = drafts.map((draft) => createUserPalette(draft, createId));
        const storedPalettes = await paletteRepository.savePalettes(palettes);
        applyLocalWrite(mergePalettes(get(), storedPalettes));
        return storedPalettes;
      },

      async savePalette(draft) {
        const [storedPalette] = await get().savePalettes([draft]);
        return storedPalette;
      },

      /** Resolves to the `deletion` that `restorePalette` takes. */
      async deletePalette(id) {
        const deletion = await paletteRepository.deletePalette(id);
        const userPalettes = get().userPalettes.filter((palette) => palette.id !== id);
        applyLocalWrite({ ...indexPalettes(userPalettes), ...updateLikedIds(id, false) });
        return deletion;
      },

      async restorePalette(id, deletion) {
        const storedPalette = await paletteRepository.restorePalette(id, deletion);
        applyLocalWrite({
          ...mergePalettes(get(), [storedPalette]),
          ...updateLikedIds(id, deletion.wasLiked)
        });
      },

      async setLiked(id, isLiked) {
        await likeRepository.setLiked(id, isLiked);
        applyLocalWrite(updateLikedIds(id, isLiked));
      }
    };
  });
}
