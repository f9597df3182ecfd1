import { CONTENT_COLUMNS, CONTENT_FROM_JSON, EXCLUDED_CONTENT } from './paletteRows';

/**
 * Returns the conflict action of a pull: the pulled row replaces the local one unless the local one
 * is strictly newer. An identical row is skipped, so the echo of a push does not count as a change.
 */
function buildReplaceAction(columns, excludedValues) {
  const localRow = `(${columns}, updated_at, sync_state)`;
  const pulledRow = `(${excludedValues}, excluded.updated_at, 'synced')`;
  return `DO UPDATE SET ${localRow} = ${pulledRow}
    WHERE excluded.updated_at >= updated_at AND ${localRow} IS NOT ${pulledRow}`;
}

const SYNC_COLUMNS = 'updated_at, owner_id, sync_state';
// SQLite needs the WHERE clause to tell the ON of an upsert from the ON of a join.
const SYNC_VALUES_FROM_RECORDS = `value ->> 'updatedAt', account.user_id, 'synced'
  FROM json_each($records), account WHERE true`;

const UPSERT_PALETTES = `
  INSERT INTO palettes (id, created_at, ${CONTENT_COLUMNS}, ${SYNC_COLUMNS})
  SELECT value ->> 'id', value ->> 'createdAt', ${CONTENT_FROM_JSON}, ${SYNC_VALUES_FROM_RECORDS}
  ON CONFLICT (id)
  ${buildReplaceAction(`created_at, ${CONTENT_COLUMNS}`, `excluded.created_at, ${EXCLUDED_CONTENT}`)}`;

const UPSERT_LIKES = `
  INSERT INTO likes (palette_id, liked_at, deleted, ${SYNC_COLUMNS})
  SELECT value ->> 'paletteId', value ->> 'likedAt', value ->> 'deleted', ${SYNC_VALUES_FROM_RECORDS}
  ON CONFLICT (palette_id)
  ${buildReplaceAction('liked_at, deleted', 'excluded.liked_at, excluded.deleted')}`;

const UPSERT_PHOTOS = `
  INSERT INTO photos (id, width, height, upload_state, ${SYNC_COLUMNS})
  SELECT value ->> 'id', value ->> 'width', value ->> 'height', 'local', ${SYNC_VALUES_FROM_RECORDS}
  ON CONFLICT (id) ${buildReplaceAction('width, height', 'excluded.width, excluded.height')}`;

// The server owns remote_key, so it applies even to a photo whose local record is newer.
const UPDATE_REMOTE_KEYS = `
  UPDATE photos
  SET remote_key = value ->> 'remoteKey',
    upload_state = iif(value ->> 'remoteKey' IS NULL, 'local', 'uploaded')
  FROM json_each($records) WHERE photos.id = value ->> 'id'`;

/** Writes one page of a pull, and resolves to the number of palettes and likes that changed. */
export async function writePulledRecords(connection, { palettes, likes, photos }) {
  async function writeRecords(sql, records) {
    const { changes } = await connection.runAsync(sql, { $records: JSON.stringify(records) });
    return changes;
  }

  const paletteCount = await writeRecords(UPSERT_PALETTES, palettes);
  const likeCount = await writeRecords(UPSERT_LIKES, likes);
  await writeRecords(UPSERT_PHOTOS, photos);
  await writeRecords(UPDATE_REMOTE_KEYS, photos);
  return paletteCount + likeCount;
}
