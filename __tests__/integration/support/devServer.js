import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createDevServerControls } from '../../support/devServerControls';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

function getDatabaseUrl(databaseName) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName) {
  const { Client } = createRequire(path.join(ROOT_DIRECTORY, 'server/package.json'))('pg');
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  await client.end();
}

function waitForUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    const lines = [];
    createInterface(serverProcess.stdout).on('line', (line) => {
      lines.push(line);
      const url = line.match(/listening on (\S+)/)?.[1];
      if (url) resolve(url);
    });
    serverProcess.on('close', () => reject(new Error(`Dev server exited: ${lines.join('\n')}`)));
  });
}

/** Starts dev/server on a free port, with a temporary database. */
export async function startDevServer() {
  const databaseName = `fandeck_test_${randomBytes(6).toString('hex')}`;
  const serverProcess = spawn(process.execPath, ['dev/server/index.js'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PORT: '0', DATABASE_URL: getDatabaseUrl(databaseName) },
    stdio: ['ignore', 'pipe', 'inherit']
  });
  const url = await waitForUrl(serverProcess);

  return {
    url,
    ...createDevServerControls(url),
    async stop() {
      serverProcess.kill();
      await once(serverProcess, 'close');
      await dropDatabase(databaseName);
    }
  };
}
