import { addLike, removeLike } from './likeRepository';
import { LOCAL_INSERT_COLUMNS, LOCAL_INSERT_VALUES, LOCAL_UPDATE_ASSIGNMENTS } from './localWrite';
import {
  CONTENT_COLUMNS,
  CONTENT_FROM_JSON,
  EXCLUDED_CONTENT,
  parsePaletteRow,
  SELECT_PALETTES
} from './paletteRows';

const UPSERT_PALETTES = `
  INSERT INTO palettes (id, created_at, ${CONTENT_COLUMNS}, ${LOCAL_INSERT_COLUMNS})
  SELECT value ->> 'id', value ->> 'createdAt', ${CONTENT_FROM_JSON}, ${LOCAL_INSERT_VALUES}
  FROM json_each($palettes) WHERE true
  ON CONFLICT (id) DO UPDATE
  SET (${CONTENT_COLUMNS}) = (${EXCLUDED_CONTENT}), ${LOCAL_UPDATE_ASSIGNMENTS}`;

const SET_DELETED = `
  UPDATE palettes SET deleted = $deleted, ${LOCAL_UPDATE_ASSIGNMENTS}
  WHERE id = $id AND deleted <> $deleted`;

async function selectPalettesById(connection, ids) {
  const rows = await connection.getAllAsync(
    `${SELECT_PALETTES} JOIN json_each($ids) AS ids ON ids.value = palettes.id ORDER BY ids.key`,
    { $ids: JSON.stringify(ids) }
  );
  return rows.map(parsePaletteRow);
}

/**
 * Gives `palettes` distinct creation times that decrease in input order and exceed every stored
 * one, so a batch lists first and in the same order on every device.
 */
async function prepareBatch(connection, palettes, now) {
  const { latest } = await connection.getFirstAsync(
    'SELECT max(created_at) AS latest FROM palettes'
  );
  const firstTime = Math.max(Date.parse(now), latest ? Date.parse(latest) + palettes.length : 0);

  return palettes.map((palette, index) => ({
    ...palette,
    colors: palette.colors.map(({ hex, name = null }) => ({ hex, name })),
    samplePoints: (palette.samplePoints ?? []).map(({ x, y }) => ({ x, y })),
    createdAt: new Date(firstTime - index).toISOString(),
    deleted: false
  }));
}

export function createPaletteRepository({ database, getTimestamp }) {
  return {
    /** Resolves to the palettes that are not deleted, newest first. */
    async listPalettes() {
      const rows = await database.selectRows(
        `${SELECT_PALETTES} WHERE NOT deleted ORDER BY created_at DESC, id DESC`
      );
      return rows.map(parsePaletteRow);
    },

    /** Upserts all of `palettes` by id, or none, and resolves to them as stored. */
    savePalettes(palettes) {
      return database.runTransaction(async (connection) => {
        const now = getTimestamp();
        const batch = await prepareBatch(connection, palettes, now);
        await connection.runAsync(UPSERT_PALETTES, { $palettes: JSON.stringify(batch), $now: now });
        const ids = palettes.map((palette) => palette.id);
        return selectPalettesById(connection, ids);
      });
    },

    /** Soft-deletes the palette and its like. Pass the result to `restorePalette` to undo it. */
    deletePalette(id) {
      return database.runTransaction(async (connection) => {
        const now = getTimestamp();
        await connection.runAsync(SET_DELETED, { $id: id, $deleted: 1, $now: now });
        return { wasLiked: await removeLike(connection, id, now) };
      });
    },

    restorePalette(id, { wasLiked }) {
      return database.runTransaction(async (connection) => {
        const now = getTimestamp();
        await connection.runAsync(SET_DELETED, { $id: id, $deleted: 0, $now: now });
        const [palette] = await selectPalettesById(connection, [id]);
        if (!palette) throw new Error(`Cannot restore palette ${id}: it is not stored`);
        if (wasLiked) await addLike(connection, id, now);
        return palette;
      });
    }
  };
}
