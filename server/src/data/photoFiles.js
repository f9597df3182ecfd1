export async function isPhotoReferenced(database, userId, photoId) {
  const { rowCount } = await database.query(
    'SELECT 1 FROM palettes WHERE owner_id = $1 AND photo_id = $2 AND NOT deleted LIMIT 1',
    [userId, photoId]
  );
  return rowCount === 1;
}

/** Resolves to the total size in bytes of the user's files, excluding the file of `photoId`. */
export async function sumOtherFileSizes(database, userId, photoId) {
  const { rows } = await database.query(
    `SELECT coalesce(sum(byte_count), 0) AS total
     FROM photo_files WHERE owner_id = $1 AND photo_id <> $2`,
    [userId, photoId]
  );
  return Number(rows[0].total);
}

/** Resolves to the file's `remoteKey`, which a repeated upload does not change. */
export async function upsertFile(database, userId, photoId, bytes) {
  const { rows } = await database.query(
    `INSERT INTO photo_files (owner_id, photo_id, byte_count, bytes) VALUES ($1, $2, $3, $4)
     ON CONFLICT (owner_id, photo_id) DO UPDATE
     SET byte_count = excluded.byte_count, bytes = excluded.bytes
     RETURNING remote_key AS "remoteKey"`,
    [userId, photoId, bytes.length, bytes]
  );
  return rows[0].remoteKey;
}

export async function findFileBytes(database, userId, photoId) {
  const { rows } = await database.query(
    'SELECT bytes FROM photo_files WHERE owner_id = $1 AND photo_id = $2',
    [userId, photoId]
  );
  return rows[0]?.bytes;
}

/** Deletes the files that no non-deleted palette refers to and resolves to their photo ids. */
export async function deleteUnreferencedFiles(database, userId) {
  const { rows } = await database.query(
    `DELETE FROM photo_files
     WHERE owner_id = $1 AND NOT EXISTS (
       SELECT 1 FROM palettes
       WHERE palettes.owner_id = $1 AND palettes.photo_id = photo_files.photo_id AND NOT deleted
     )
     RETURNING photo_id AS "photoId"`,
    [userId]
  );
  return rows.map((row) => row.photoId);
}
