const RECORD_TABLES = ['palettes', 'likes', 'photos'];

async function resetAccount(connection, user) {
  await connection.runAsync(
    'UPDATE account SET user_id = ?, email = ?, last_sync_at = NULL, last_success_at = NULL',
    [user.id, user.email]
  );
}

/** The one account that the local database belongs to, and the progress of its sync. */
export function createAccountRepository({ database, getTimestamp }) {
  return {
    /**
     * Every field is null before the first sign-in. `lastSyncAt` is the server's cursor, unparsed;
     * `lastSuccessAt` is the device's time at the end of the last successful sync.
     */
    getAccount: () =>
      database.selectRow(
        `SELECT user_id AS userId, email, last_sync_at AS lastSyncAt,
           last_success_at AS lastSuccessAt
         FROM account`
      ),

    /** Gives every local record to `user` and marks it as unknown to the server. */
    assignOwner(user) {
      return database.runTransaction(async (connection) => {
        for (const table of RECORD_TABLES) {
          await connection.runAsync(`UPDATE ${table} SET owner_id = ?, sync_state = 'pending'`, [
            user.id
          ]);
        }
        await connection.execAsync("UPDATE photos SET remote_key = NULL, upload_state = 'local'");
        await resetAccount(connection, user);
      });
    },

    /**
     * Removes every local record and gives the empty database to `user`.
     * Resolves to the `localUri` of each removed photo, whose file the caller deletes.
     */
    resetForOwner(user) {
      return database.runTransaction(async (connection) => {
        const photoRows = await connection.getAllAsync(
          'SELECT local_uri FROM photos WHERE local_uri IS NOT NULL'
        );
        for (const table of RECORD_TABLES) await connection.execAsync(`DELETE FROM ${table}`);
        await resetAccount(connection, user);
        return photoRows.map((row) => row.local_uri);
      });
    },

    async recordSuccess() {
      await database.runStatement('UPDATE account SET last_success_at = ?', [getTimestamp()]);
    }
  };
}
