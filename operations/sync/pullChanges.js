import { pullPage } from '../../network/sync';

/** Pulls every page after the stored cursor, then calls `onRemoteChange` once if any changed data. */
export async function pullChanges({
  sendRequest,
  accountRepository,
  syncRepository,
  onRemoteChange
}) {
  let { lastSyncAt: cursor } = await accountRepository.getAccount();
  let hasMore = true;
  let changeCount = 0;
  try {
    while (hasMore) {
      const page = await pullPage(sendRequest, cursor);
      changeCount += await syncRepository.savePulledPage(page);
      ({ cursor, hasMore } = page);
    }
  } finally {
    // Pages stored before a failure are never pulled again, so report them too.
    if (changeCount > 0) await onRemoteChange();
  }
}
