import { deleteCode } from '../data/signInCodes.js';
import { deleteUser, lockUser } from '../data/users.js';
import { createUnauthorizedError } from '../errors.js';
import { hashText } from './hash.js';

export function normalizeEmail(email) {
  return email.trim().toLowerCase().normalize('NFC');
}

/**
 * Runs `callback(transaction)` while holding the lock on the user's row. Writes to one account are
 * serialized, so their commit order equals their cursor order and a pull cannot skip a record.
 */
export function runWithAccountLock(database, userId, callback) {
  return database.runTransaction(async (transaction) => {
    const userExists = await lockUser(transaction, userId);
    if (!userExists) throw createUnauthorizedError();
    return callback(transaction);
  });
}

export function deleteAccount(database, userId) {
  return runWithAccountLock(database, userId, async (transaction) => {
    const { email } = await deleteUser(transaction, userId);
    await deleteCode(transaction, hashText(email));
  });
}
