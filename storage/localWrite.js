// SQL fragments that put a local write and its sync mark in one statement. They bind `$now`.

const OWNER_ID = '(SELECT user_id FROM account)';
const SYNC_STATE = `iif(${OWNER_ID} IS NULL, 'local', 'pending')`;

export const LOCAL_INSERT_COLUMNS = 'owner_id, sync_state, updated_at';
export const LOCAL_INSERT_VALUES = `${OWNER_ID}, ${SYNC_STATE}, $now`;

/** Returns SQL for the later of `$now` and 1 ms after `timestampSql`, which may be NULL. */
export function buildTimestampAfter(timestampSql) {
  const incremented = `strftime('%Y-%m-%dT%H:%M:%fZ', ${timestampSql}, '+0.001 seconds')`;
  return `max($now, coalesce(${incremented}, $now))`;
}

/** `updated_at` always increases, so an edit beats the version it replaces despite clock skew. */
export const LOCAL_UPDATE_ASSIGNMENTS = `
  sync_state = ${SYNC_STATE},
  updated_at = ${buildTimestampAfter('updated_at')}`;
