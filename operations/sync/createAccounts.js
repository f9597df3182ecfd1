import { deleteAccount } from '../../network/account';
import { requestCode, revokeSession, verifyCode } from '../../network/auth';
import { authorizeClient } from '../../network/client';

/** Sign-in, sign-out and account deletion. Only `removeRecords` ever removes a local record. */
export function createAccounts({ sendRequest, sync, repositories, photoFiles, onRemoteChange }) {
  const { accountRepository, syncRepository } = repositories;

  function revokeToken(token) {
    // Signing out works offline. A token that was not revoked expires on the server.
    revokeSession(authorizeClient(sendRequest, token)).catch(() => {});
  }

  async function addRecords(session) {
    await sync.endSession();
    await accountRepository.assignOwner(session.user);
    await sync.startSession(session);
  }

  async function removeRecords(session) {
    await sync.endSession();
    const localUris = await accountRepository.resetForOwner(session.user);
    await Promise.allSettled(localUris.map((localUri) => photoFiles.deleteFile(localUri)));
    await onRemoteChange();
    await sync.startSession(session);
  }

  async function createOwnerConflict(session, previousEmail) {
    const { pendingChanges, rejectedChanges } = await syncRepository.countChanges();
    let hasChosen = false;

    async function applyChoice(action) {
      hasChosen = true;
      try {
        await action(session);
      } catch (error) {
        hasChosen = false;
        throw error;
      }
    }

    return {
      previousEmail,
      email: session.user.email,
      unsyncedCount: pendingChanges + rejectedChanges,
      addRecords: () => applyChoice(addRecords),
      removeRecords: () => applyChoice(removeRecords),
      cancelSignIn() {
        if (!hasChosen) revokeToken(session.token);
      }
    };
  }

  return {
    requestCode: (email) => requestCode(sendRequest, email),

    /**
     * Resolves to null when signed in. When the database belongs to a different email, it changes
     * nothing and resolves to an owner conflict: the caller asks the user, then calls one of its
     * `addRecords`, `removeRecords` and `cancelSignIn`.
     */
    async signIn(email, code) {
      const session = await verifyCode(sendRequest, email, code);
      const account = await accountRepository.getAccount();
      if (account.userId === session.user.id) {
        await sync.startSession(session);
      } else if (account.userId === null || account.email === session.user.email) {
        await addRecords(session);
      } else {
        return createOwnerConflict(session, account.email);
      }
      return null;
    },

    async signOut() {
      const session = sync.getSession();
      await sync.endSession();
      if (session) revokeToken(session.token);
    },

    async deleteAccount() {
      const { token, user } = sync.getSession();
      try {
        await deleteAccount(authorizeClient(sendRequest, token));
      } catch (error) {
        // A run ends the session if the token is invalid, which includes a lost 204.
        sync.syncNow();
        throw error;
      }
      await sync.endSession();
      // The records now exist only on this device, so an owner conflict must count them as unsynced.
      await accountRepository.assignOwner(user);
    }
  };
}
