import { randomBytes } from 'node:crypto';
import { deleteSession, findSession, insertSession, touchSession } from '../data/sessions.js';
import { createUnauthorizedError } from '../errors.js';
import { hashText } from './hash.js';
import { SESSION_IDLE_DAYS } from './limits.js';

const TOKEN_BYTES = 32;
// Updating last_used_at on every request would turn each read into a write.
const TOUCH_INTERVAL_HOURS = 1;

/** Stores a new session and resolves to its bearer token. */
export async function createSession(database, userId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(database, hashText(token), userId);
  return token;
}

/** Resolves to `{ tokenHash, userId, latestCursor }`, or rejects with `unauthorized`. */
export async function authenticateToken(database, token) {
  const tokenHash = hashText(token);
  const session = await findSession(database, tokenHash);
  if (!session || session.idleHours >= SESSION_IDLE_DAYS * 24) throw createUnauthorizedError();
  if (session.idleHours >= TOUCH_INTERVAL_HOURS) await touchSession(database, tokenHash);
  return { tokenHash, userId: session.userId, latestCursor: session.latestCursor };
}

export function revokeSession(database, session) {
  return deleteSession(database, session.tokenHash);
}
