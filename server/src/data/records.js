import { reserveCursors } from './users.js';

// Parameters: $1 is the owner, $2 a JSON array of records, $3 the base time from reserveCursors.
const UPSERT_SQL = {
  palettes: `
    INSERT INTO palettes (owner_id, id, name, colors, kind, pack_id, mood, harmony, base_color,
                          photo_id, sample_points, created_at, updated_at, deleted, synced_at)
    SELECT $1, id, name, colors, kind, "packId", mood, harmony, "baseColor",
           "photoId", "samplePoints", "createdAt", "updatedAt", deleted,
           $3::timestamptz + ordinality * interval '1 microsecond'
    FROM ROWS FROM (json_to_recordset($2) AS (
      id uuid, name text, colors json, kind text, "packId" text, mood text, harmony text,
      "baseColor" text, "photoId" uuid, "samplePoints" json, "createdAt" timestamptz,
      "updatedAt" timestamptz, deleted boolean
    )) WITH ORDINALITY
    ON CONFLICT (owner_id, id) DO UPDATE
    SET name = excluded.name, colors = excluded.colors, kind = excluded.kind,
        pack_id = excluded.pack_id, mood = excluded.mood, harmony = excluded.harmony,
        base_color = excluded.base_color, photo_id = excluded.photo_id,
        sample_points = excluded.sample_points, created_at = excluded.created_at,
        updated_at = excluded.updated_at, deleted = excluded.deleted, synced_at = excluded.synced_at
    WHERE excluded.updated_at > palettes.updated_at`,
  likes: `
    INSERT INTO likes (owner_id, palette_id, liked_at, updated_at, deleted, synced_at)
    SELECT $1, "paletteId", "likedAt", "updatedAt", deleted,
           $3::timestamptz + ordinality * interval '1 microsecond'
    FROM ROWS FROM (json_to_recordset($2) AS (
      "paletteId" uuid, "likedAt" timestamptz, "updatedAt" timestamptz, deleted boolean
    )) WITH ORDINALITY
    ON CONFLICT (owner_id, palette_id) DO UPDATE
    SET liked_at = excluded.liked_at, updated_at = excluded.updated_at,
        deleted = excluded.deleted, synced_at = excluded.synced_at
    WHERE excluded.updated_at > likes.updated_at`,
  photos: `
    INSERT INTO photos (owner_id, id, width, height, updated_at, synced_at)
    SELECT $1, id, width, height, "updatedAt",
           $3::timestamptz + ordinality * interval '1 microsecond'
    FROM ROWS FROM (json_to_recordset($2) AS (
      id uuid, width integer, height integer, "updatedAt" timestamptz
    )) WITH ORDINALITY
    ON CONFLICT (owner_id, id) DO UPDATE
    SET width = excluded.width, height = excluded.height,
        updated_at = excluded.updated_at, synced_at = excluded.synced_at
    WHERE excluded.updated_at > photos.updated_at`
};

const COUNT_SQL = {
  palettes: `
    SELECT count(*)::int AS "storedCount", count(*) FILTER (WHERE NOT deleted)::int AS "activeCount"
    FROM palettes WHERE owner_id = $1`,
  likes: `
    SELECT count(*)::int AS "storedCount", count(*) FILTER (WHERE NOT deleted)::int AS "activeCount"
    FROM likes WHERE owner_id = $1`,
  photos: `
    SELECT count(*)::int AS "storedCount", 0 AS "activeCount"
    FROM photos WHERE owner_id = $1`
};

/** Writes each of `records` that is new or has a later `updatedAt`. Requires the account lock. */
export async function upsertRecords(transaction, userId, collection, records) {
  const baseTime = await reserveCursors(transaction, userId, records.length);
  await transaction.query(UPSERT_SQL[collection], [userId, JSON.stringify(records), baseTime]);
}

/**
 * Resolves to `{ storedCount, activeCount }`. `activeCount` counts the records whose `deleted` is
 * false; it is 0 for photos, which have no such field.
 */
export async function countRecords(database, userId, collection) {
  const { rows } = await database.query(COUNT_SQL[collection], [userId]);
  return rows[0];
}

/** Makes every device pull the photos in `photoIds` again. Requires the account lock. */
export async function advancePhotoCursors(transaction, userId, photoIds) {
  const baseTime = await reserveCursors(transaction, userId, photoIds.length);
  await transaction.query(
    `UPDATE photos SET synced_at = $3::timestamptz + changed.ordinality * interval '1 microsecond'
     FROM unnest($2::uuid[]) WITH ORDINALITY AS changed (id)
     WHERE photos.owner_id = $1 AND photos.id = changed.id`,
    [userId, photoIds, baseTime]
  );
}
