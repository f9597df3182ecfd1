export async function upsertCode(database, { emailHash, codeHash, lifetimeMinutes }) {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + $3 * interval '1 minute')
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [emailHash, codeHash, lifetimeMinutes]
  );
}

/**
 * Resolves to `{ codeHash, attemptCount, isExpired }` or undefined. The row stays locked until
 * `transaction` ends, which serializes concurrent attempts.
 */
export async function incrementAttemptCount(transaction, emailHash) {
  const { rows } = await transaction.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1
     RETURNING code_hash AS "codeHash",
               attempt_count AS "attemptCount",
               expires_at <= now() AS "isExpired"`,
    [emailHash]
  );
  return rows[0];
}

export async function deleteCode(database, emailHash) {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

export async function deleteExpiredCodes(database, retentionHours) {
  await database.query(
    "DELETE FROM sign_in_codes WHERE expires_at < now() - $1 * interval '1 hour'",
    [retentionHours]
  );
}
