export async function insertSession(database, tokenHash, userId) {
  await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    tokenHash,
    userId
  ]);
}

/** Resolves to `{ userId, latestCursor, idleHours }` or undefined. */
export async function findSession(database, tokenHash) {
  const { rows } = await database.query({
    // Every authenticated request runs this statement; a named one is parsed once per connection.
    name: 'find-session',
    text: `SELECT users.id AS "userId",
                  format_cursor(users.last_synced_at) AS "latestCursor",
                  date_part('epoch', now() - sessions.last_used_at) / 3600 AS "idleHours"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.token_hash = $1`,
    values: [tokenHash]
  });
  return rows[0];
}

export async function touchSession(database, tokenHash) {
  await database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [
    tokenHash
  ]);
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteIdleSessions(database, idleDays) {
  await database.query("DELETE FROM sessions WHERE last_used_at < now() - $1 * interval '1 day'", [
    idleDays
  ]);
}
