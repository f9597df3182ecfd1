import pg from 'pg';
import { ApiError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

function createUnavailableError(cause) {
  return new ApiError('database_unavailable', 'PostgreSQL is unavailable.', { cause });
}

async function runQuery(client, statement, values) {
  try {
    return await client.query(statement, values);
  } catch (error) {
    const isSqlError = error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code);
    throw isSqlError ? error : createUnavailableError(error);
  }
}

/**
 * Wraps a connection pool. Connection failures reject with `database_unavailable`, and the pool
 * reconnects on the next query.
 */
export function createDatabase({ url, logger }) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the account lock of an instance that lost its network during a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS
  });
  // A lost connection emits 'error' on its client, and also on the pool if the client was idle.
  // Either event terminates the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => {});

  async function runWithConnection(callback) {
    const client = await pool.connect().catch((error) => {
      throw createUnavailableError(error);
    });
    try {
      const result = await callback({ query: (...args) => runQuery(client, ...args) });
      client.release();
      return result;
    } catch (error) {
      const shouldDestroy = error.code === 'database_unavailable';
      client.release(shouldDestroy);
      throw error;
    }
  }

  function query(statement, values) {
    return runWithConnection((connection) => connection.query(statement, values));
  }

  /** Runs `callback(transaction)`. Commits if it resolves and rolls back if it rejects. */
  function runTransaction(callback) {
    return runWithConnection(async (transaction) => {
      await transaction.query('BEGIN');
      try {
        const result = await callback(transaction);
        await transaction.query('COMMIT');
        return result;
      } catch (error) {
        await transaction.query('ROLLBACK');
        throw error;
      }
    });
  }

  return {
    query,
    runTransaction,
    checkConnection: () => query('SELECT 1'),
    close: () => pool.end()
  };
}
