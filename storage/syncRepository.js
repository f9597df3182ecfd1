import { parsePaletteRow, SELECT_PALETTES } from './paletteRows';
import { writePulledRecords } from './pulledRecords';

const COLLECTIONS = [
  { name: 'palettes', keyColumn: 'id', keyField: 'id' },
  { name: 'likes', keyColumn: 'palette_id', keyField: 'paletteId' },
  { name: 'photos', keyColumn: 'id', keyField: 'id' }
];

const PENDING_BATCH = "WHERE sync_state = 'pending' LIMIT ?";

// A photo is part of its palette, so a new photo palette counts as one change.
const COUNT_CHANGES = `
  SELECT
    (SELECT count(*) FROM palettes
      WHERE sync_state = 'pending' OR (NOT deleted AND sync_state <> 'error' AND photo_id IN (
        SELECT id FROM photos WHERE local_uri IS NOT NULL AND upload_state <> 'uploaded')))
      + (SELECT count(*) FROM likes WHERE sync_state = 'pending') AS pendingChanges,
    (SELECT count(*) FROM palettes WHERE sync_state = 'error' AND NOT deleted)
      + (SELECT count(*) FROM likes WHERE sync_state = 'error' AND NOT deleted) AS rejectedChanges`;

function omitDeviceFields({ ownerId, syncState, ...record }) {
  return record;
}

/** A batch is `{ palettes, likes, photos }`, with records in the format of the API. */
export function createSyncRepository({ database }) {
  return {
    /** Resolves to a batch of at most `limit` pending records of each collection. */
    async getPendingBatch(limit) {
      const paletteRows = await database.selectRows(`${SELECT_PALETTES} ${PENDING_BATCH}`, [limit]);
      const likeRows = await database.selectRows(
        `SELECT palette_id AS paletteId, liked_at AS likedAt, updated_at AS updatedAt, deleted
         FROM likes ${PENDING_BATCH}`,
        [limit]
      );
      const photos = await database.selectRows(
        `SELECT id, width, height, updated_at AS updatedAt FROM photos ${PENDING_BATCH}`,
        [limit]
      );
      return {
        palettes: paletteRows.map(parsePaletteRow).map(omitDeviceFields),
        likes: likeRows.map((row) => ({ ...row, deleted: Boolean(row.deleted) })),
        photos
      };
    },

    /** Sets `syncState` on the records of `batch`, except those edited since it was read. */
    setSyncState(batch, syncState) {
      return database.runTransaction(async (connection) => {
        for (const { name, keyColumn, keyField } of COLLECTIONS) {
          const versions = batch[name].map((record) => [record[keyField], record.updatedAt]);
          await connection.runAsync(
            `UPDATE ${name} SET sync_state = ?
             WHERE (${keyColumn}, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
            [syncState, JSON.stringify(versions)]
          );
        }
      });
    },

    /** Stores a page and its cursor. Resolves to the number of palettes and likes that changed. */
    savePulledPage(page) {
      return database.runTransaction(async (connection) => {
        const changeCount = await writePulledRecords(connection, page);
        await connection.runAsync('UPDATE account SET last_sync_at = ?', [page.cursor]);
        return changeCount;
      });
    },

    /** Resolves to `{ pendingChanges, rejectedChanges }`. */
    countChanges: () => database.selectRow(COUNT_CHANGES)
  };
}
