import { FAILURE_KINDS, getFailureKind } from '../../network/ApiError';
import { authorizeClient } from '../../network/client';
import { createScheduler } from './createScheduler';
import { runSync } from './runSync';

/**
 * Holds the session and syncs while there is one. It reports to `onStatusChange` with patches of
 * the sync store's state.
 */
export function createSync({
  sendRequest,
  repositories,
  sessionRepository,
  photoFiles,
  onRemoteChange,
  onStatusChange
}) {
  const { accountRepository, syncRepository } = repositories;
  const scheduler = createScheduler(runAndReport);
  let session = null;
  let restoration = null;

  function setSession(nextSession) {
    session = nextSession;
    // A run belongs to one session, so a late 401 cannot end the session that replaced it.
    scheduler.cancelRuns();
    onStatusChange({
      user: session?.user ?? null,
      hasSessionExpired: false,
      isSyncing: false,
      failureKind: null
    });
  }

  async function reportProgress() {
    const { lastSuccessAt } = await accountRepository.getAccount();
    onStatusChange({ lastSuccessAt, ...(await syncRepository.countChanges()) });
  }

  function reportFailure(error) {
    onStatusChange({ failureKind: getFailureKind(error) });
  }

  async function expireSession() {
    setSession(null);
    onStatusChange({ hasSessionExpired: true });
    await sessionRepository.deleteSession();
  }

  async function runAndReport(signal) {
    const context = {
      ...repositories,
      sendRequest: authorizeClient(sendRequest, session.token, signal),
      photoFiles,
      onRemoteChange
    };
    onStatusChange({ isSyncing: true });
    try {
      await runSync(context).finally(reportProgress);
      onStatusChange({ failureKind: null });
    } catch (error) {
      if (signal.aborted) return;
      if (error.kind === FAILURE_KINDS.unauthorized) {
        await expireSession();
        return;
      }
      reportFailure(error);
      throw error;
    } finally {
      onStatusChange({ isSyncing: false });
    }
  }

  async function loadSession() {
    const storedSession = await sessionRepository.readSession();
    if (!storedSession) return;
    const { userId } = await accountRepository.getAccount();
    if (storedSession.user.id === userId) {
      await reportProgress();
      setSession(storedSession);
    } else {
      // The Keychain outlives a reinstall, and the database does not.
      await sessionRepository.deleteSession();
    }
  }

  /** Loads the stored session once. After a failure, such as a locked keychain, it tries again. */
  function restoreSession() {
    restoration ??= loadSession()
      .catch((error) => {
        restoration = null;
        reportFailure(error);
      })
      .finally(() => onStatusChange({ isRestoring: false }));
    return restoration;
  }

  return {
    cancelRuns: scheduler.cancelRuns,
    getSession: () => session,

    /** Stores `nextSession` and starts a run. The database must already belong to its user. */
    async startSession(nextSession) {
      await reportProgress();
      await sessionRepository.writeSession(nextSession);
      setSession(nextSession);
      scheduler.runNow();
    },

    /** Resolves when no run of the ended session can write to the database any more. */
    async endSession() {
      await sessionRepository.deleteSession();
      setSession(null);
      await scheduler.cancelRuns();
    },

    /** Never rejects: a failure is reported as `failureKind` and retried. */
    async syncNow() {
      if (!session) await restoreSession();
      if (session) await scheduler.runNow();
    },

    notifyLocalWrite() {
      if (!session) return;
      reportProgress().catch(reportFailure);
      scheduler.runDebounced();
    }
  };
}
