import { createTaskQueue } from '../libs/taskQueue';
import { MIGRATIONS } from './migrations';

/** The database was written by a newer release, whose format this release could corrupt. */
export class DatabaseVersionError extends Error {
  constructor(version) {
    super(`Database version ${version} is newer than supported version ${MIGRATIONS.length}`);
    this.name = 'DatabaseVersionError';
  }
}

async function runInTransaction(connection, callback) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await callback(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function runMigrations(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new DatabaseVersionError(version);

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runInTransaction(connection, async () => {
      await connection.execAsync(MIGRATIONS[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

async function openConnection(openDatabase) {
  const connection = await openDatabase();
  try {
    await runMigrations(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/**
 * Serializes all access to one connection, because expo-sqlite's transactions are not exclusive.
 * The first use opens and migrates the database; after a failure, the next use tries again.
 * A callback must use the connection that it receives: a nested call to the queue deadlocks.
 */
export function createDatabase(openDatabase) {
  let connection = null;
  const enqueueTask = createTaskQueue();

  function runExclusive(callback) {
    return enqueueTask(async () => {
      connection ??= await openConnection(openDatabase);
      return callback(connection);
    });
  }

  return {
    runStatement: (sql, parameters) => runExclusive(() => connection.runAsync(sql, parameters)),
    runTransaction: (callback) => runExclusive(() => runInTransaction(connection, callback)),
    selectRow: (sql, parameters) => runExclusive(() => connection.getFirstAsync(sql, parameters)),
    selectRows: (sql, parameters) => runExclusive(() => connection.getAllAsync(sql, parameters))
  };
}
