/** Resolves to `{ id, email }` of the existing or new user. */
export async function upsertUser(database, email) {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await database.query(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id, email`,
    [email]
  );
  return rows[0];
}

/** Locks the user's row until `transaction` ends. Resolves to false if the row does not exist. */
export async function lockUser(transaction, userId) {
  const { rowCount } = await transaction.query(
    'SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId]
  );
  return rowCount === 1;
}

/**
 * Reserves `count` values of `synced_at` above all earlier ones, even if the clock went back.
 * Resolves to a base time; the reserved values are 1 to `count` microseconds after it.
 */
export async function reserveCursors(transaction, userId, count) {
  const { rows } = await transaction.query(
    `UPDATE users
     SET last_synced_at = greatest(last_synced_at, now()) + $2 * interval '1 microsecond'
     WHERE id = $1
     RETURNING format_cursor(last_synced_at - $2 * interval '1 microsecond') AS "baseTime"`,
    [userId, count]
  );
  return rows[0].baseTime;
}

/** Deletes the user and, by cascade, every row that they own. Resolves to `{ email }`. */
export async function deleteUser(database, userId) {
  const { rows } = await database.query('DELETE FROM users WHERE id = $1 RETURNING email', [
    userId
  ]);
  return rows[0];
}
