import { listChanges } from '../data/changes.js';
import { countRecords, upsertRecords } from '../data/records.js';
import { ApiError } from '../errors.js';
import { runWithAccountLock } from './accounts.js';
import { MAX_ACTIVE_RECORDS, MAX_STORED_RECORDS, PULL_PAGE_SIZE } from './limits.js';
import { eraseUnreferencedPhotoFiles } from './photos.js';

const COLLECTIONS = ['palettes', 'likes', 'photos'];

async function enforceRecordQuota(transaction, userId, collection) {
  const { activeCount, storedCount } = await countRecords(transaction, userId, collection);
  if (activeCount > MAX_ACTIVE_RECORDS) {
    const message = `An account holds at most ${MAX_ACTIVE_RECORDS} ${collection}.`;
    throw new ApiError('quota_exceeded', message);
  }
  if (storedCount > MAX_STORED_RECORDS) {
    const message = `An account holds at most ${MAX_STORED_RECORDS} ${collection}, deleted or not.`;
    throw new ApiError('quota_exceeded', message);
  }
}

/** Stores the validated `changes` in one transaction. The later `updatedAt` wins a conflict. */
export function pushChanges(database, userId, changes) {
  return runWithAccountLock(database, userId, async (transaction) => {
    for (const collection of COLLECTIONS) {
      if (changes[collection].length === 0) continue;
      await upsertRecords(transaction, userId, collection, changes[collection]);
      await enforceRecordQuota(transaction, userId, collection);
    }
    if (changes.palettes.length > 0) await eraseUnreferencedPhotoFiles(transaction, userId);
  });
}

/** Resolves to the page of records stored after the cursor `since`, which may be undefined. */
export async function pullChanges(database, { userId, latestCursor }, since) {
  const page = { palettes: [], likes: [], photos: [], cursor: latestCursor, hasMore: false };
  // Most pulls come from an up-to-date device and need no query beyond authentication.
  if (since === latestCursor) return page;

  const changes = await listChanges(database, userId, { since, limit: PULL_PAGE_SIZE + 1 });
  for (const { collection, record, cursor } of changes.slice(0, PULL_PAGE_SIZE)) {
    page[collection].push(record);
    page.cursor = cursor;
  }
  page.hasMore = changes.length > PULL_PAGE_SIZE;
  return page;
}
