import {
  buildTimestampAfter,
  LOCAL_INSERT_COLUMNS,
  LOCAL_INSERT_VALUES,
  LOCAL_UPDATE_ASSIGNMENTS
} from './localWrite';

const NEXT_LIKED_AT = buildTimestampAfter('(SELECT max(liked_at) FROM likes)');

/** Stores the like as the most recent one. Does nothing when the palette is already liked. */
export async function addLike(connection, paletteId, now) {
  await connection.runAsync(
    `INSERT INTO likes (palette_id, liked_at, deleted, ${LOCAL_INSERT_COLUMNS})
     VALUES ($paletteId, ${NEXT_LIKED_AT}, 0, ${LOCAL_INSERT_VALUES})
     ON CONFLICT (palette_id) DO UPDATE
     SET liked_at = excluded.liked_at, deleted = 0, ${LOCAL_UPDATE_ASSIGNMENTS} WHERE deleted`,
    { $paletteId: paletteId, $now: now }
  );
}

/** Soft-deletes the like, and resolves to whether the palette was liked. */
export async function removeLike(connection, paletteId, now) {
  const { changes } = await connection.runAsync(
    `UPDATE likes SET deleted = 1, ${LOCAL_UPDATE_ASSIGNMENTS}
     WHERE palette_id = $paletteId AND NOT deleted`,
    { $paletteId: paletteId, $now: now }
  );
  return changes > 0;
}

export function createLikeRepository({ database, getTimestamp }) {
  return {
    /** Oldest first. Omits a like whose palette another device deleted. */
    async listLikedIds() {
      const rows = await database.selectRows(
        `SELECT palette_id FROM likes LEFT JOIN palettes ON palettes.id = palette_id
         WHERE NOT likes.deleted AND palettes.deleted IS NOT 1
         ORDER BY liked_at, palette_id`
      );
      return rows.map((row) => row.palette_id);
    },

    async setLiked(paletteId, isLiked) {
      const writeLike = isLiked ? addLike : removeLike;
      await database.runTransaction((connection) =>
        writeLike(connection, paletteId, getTimestamp())
      );
    }
  };
}
