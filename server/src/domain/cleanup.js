import { deleteIdleSessions } from '../data/sessions.js';
import { deleteExpiredCodes } from '../data/signInCodes.js';
import { SESSION_IDLE_DAYS } from './limits.js';

// While an expired code is stored, verifying it reports `code_expired` instead of `code_invalid`.
const EXPIRED_CODE_RETENTION_HOURS = 24;

/** Deletes expired sessions and codes. rate-limiter-flexible deletes its own expired rows. */
export async function deleteExpiredRows(database) {
  await deleteIdleSessions(database, SESSION_IDLE_DAYS);
  await deleteExpiredCodes(database, EXPIRED_CODE_RETENTION_HOURS);
}
