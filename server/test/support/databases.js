import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fandeck_dev';
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

function replaceDatabaseName(url, name) {
  const result = new URL(url);
  result.pathname = name;
  return result.href;
}

function getDatabaseName(url) {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

async function runQuery(url, statement, values) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` maintenance database of the server that `url` names. */
export function runMaintenanceQuery(url, statement, values) {
  return runQuery(replaceDatabaseName(url, 'postgres'), statement, values);
}

/** Creates the database at `url` unless it exists, then applies the pending migrations. */
export async function prepareDatabase(url) {
  try {
    await runQuery(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_SQLSTATE) throw error;
    await runMaintenanceQuery(url, `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(url))}`);
  }
  await runner({
    databaseUrl: url,
    dir: path.join(import.meta.dirname, '../../migrations'),
    migrationsTable: 'pgmigrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    log: () => {}
  });
}

/** Creates a migrated database with a random name on the server that DATABASE_URL names. */
export async function createTemporaryDatabase() {
  const name = `fandeck_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  await prepareDatabase(url);
  return { name, url, drop: () => runMaintenanceQuery(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
