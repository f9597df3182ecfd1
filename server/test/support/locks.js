import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

/** Runs `statement` in an open transaction, so that requests which need its locks block. */
export async function acquireLock(databaseUrl, statement, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(statement, values);

  async function listBlockedPids() {
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rows } = await client.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`
    );
    return rows.map((row) => row.pid);
  }

  /** Resolves to the backend process ids once `count` queries wait for a lock. */
  function waitForBlockedQueries(count) {
    return vi.waitUntil(
      async () => {
        const pids = await listBlockedPids();
        return pids.length === count && pids;
      },
      { timeout: 20_000 }
    );
  }

  return { waitForBlockedQueries, release: () => client.query('ROLLBACK') };
}
