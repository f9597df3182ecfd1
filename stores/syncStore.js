import { createStore } from 'zustand/vanilla';

import { createClient } from '../network/client';
import { createAccounts } from '../operations/sync/createAccounts';
import { createSync } from '../operations/sync/createSync';
import { createSessionRepository } from '../storage/sessionRepository';

/** `onRemoteChange` is called, and awaited, after sync has changed palettes or likes in SQLite. */
export function createSyncStore({ services, repositories, onRemoteChange }) {
  const { apiUrl, photoFiles, secureStorage } = services;
  const dependencies = {
    sendRequest: createClient(apiUrl),
    repositories,
    photoFiles,
    onRemoteChange
  };

  return createStore((set) => {
    const sessionRepository = createSessionRepository(secureStorage);
    const sync = createSync({ ...dependencies, sessionRepository, onStatusChange: set });
    const isConfigured = Boolean(apiUrl);

    return {
      isConfigured,
      /** True until the stored session has been read. */
      isRestoring: isConfigured,
      user: null,
      hasSessionExpired: false,
      isSyncing: false,
      /** Why the last run failed: one of FAILURE_KINDS, or null. */
      failureKind: null,
      lastSuccessAt: null,
      pendingChanges: 0,
      rejectedChanges: 0,

      ...createAccounts({ ...dependencies, sync }),
      notifyLocalWrite: sync.notifyLocalWrite,
      cancelSync: sync.cancelRuns,
      async syncNow() {
        if (isConfigured) await sync.syncNow();
      }
    };
  });
}
