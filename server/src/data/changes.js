// One statement reads one snapshot. Separate SELECTs could miss a push that commits between them.
const LIST_CHANGES_SQL = `
  SELECT collection, record, format_cursor(synced_at) AS cursor
  FROM (
    SELECT 'palettes' AS collection, synced_at, json_build_object(
      'id', id, 'name', name, 'colors', colors, 'kind', kind, 'packId', pack_id, 'mood', mood,
      'harmony', harmony, 'baseColor', base_color, 'photoId', photo_id,
      'samplePoints', sample_points, 'createdAt', format_timestamp(created_at),
      'updatedAt', format_timestamp(updated_at), 'deleted', deleted
    ) AS record
    FROM (
      SELECT * FROM palettes WHERE owner_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3
    ) AS palette

    UNION ALL
    SELECT 'likes', synced_at, json_build_object(
      'paletteId', palette_id, 'likedAt', format_timestamp(liked_at),
      'updatedAt', format_timestamp(updated_at), 'deleted', deleted
    )
    FROM (
      SELECT * FROM likes WHERE owner_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3
    ) AS "like"

    UNION ALL
    SELECT 'photos', synced_at, json_build_object(
      'id', id, 'width', width, 'height', height, 'updatedAt', format_timestamp(updated_at),
      'remoteKey', (SELECT remote_key FROM photo_files WHERE owner_id = $1 AND photo_id = photo.id)
    )
    FROM (
      SELECT * FROM photos WHERE owner_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3
    ) AS photo
  ) AS change
  ORDER BY synced_at
  LIMIT $3`;

/** Resolves to the first `limit` changes after `since`, each `{ collection, record, cursor }`. */
export async function listChanges(database, userId, { since = '-infinity', limit }) {
  const { rows } = await database.query(LIST_CHANGES_SQL, [userId, since, limit]);
  return rows;
}
