// Palettes cross the native boundary as JSON: one value per row when read, and one parameter per
// batch when written, instead of 15 values per row.

/** The columns that an edit replaces. */
export const CONTENT_COLUMNS = `
  name, colors, kind, pack_id, mood, harmony, base_color, photo_id, sample_points, deleted`;

/** The values of CONTENT_COLUMNS in the conflict clause of an upsert. */
export const EXCLUDED_CONTENT = `
  excluded.name, excluded.colors, excluded.kind, excluded.pack_id, excluded.mood, excluded.harmony,
  excluded.base_color, excluded.photo_id, excluded.sample_points, excluded.deleted`;

/** The values of CONTENT_COLUMNS in a `json_each` row that holds a palette. */
export const CONTENT_FROM_JSON = `
  value ->> 'name', value -> 'colors', value ->> 'kind', value ->> 'packId', value ->> 'mood',
  value ->> 'harmony', value ->> 'baseColor', value ->> 'photoId', value -> 'samplePoints',
  value ->> 'deleted'`;

export const SELECT_PALETTES = `
  SELECT json_object(
    'id', palettes.id, 'name', name, 'colors', json(colors), 'kind', kind, 'packId', pack_id,
    'mood', mood, 'harmony', harmony, 'baseColor', base_color, 'photoId', photo_id,
    'samplePoints', json(sample_points), 'ownerId', owner_id, 'createdAt', created_at,
    'updatedAt', updated_at, 'deleted', json(iif(deleted, 'true', 'false')), 'syncState', sync_state
  ) AS palette
  FROM palettes`;

/** Converts a row of SELECT_PALETTES to a palette. */
export function parsePaletteRow(row) {
  return JSON.parse(row.palette);
}
