import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const SERVER_ENTRY_PATH = path.join(import.meta.dirname, '../../src/index.js');
const POLL_INTERVAL_MS = 50;

async function findFreePort() {
  const server = net.createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isListening(url) {
  return fetch(`${url}/health`).then(
    () => true,
    () => false
  );
}

/** Runs `entryPath` in a child process. `stop` sends SIGTERM and resolves to the exit code. */
export async function startServerProcess({ databaseUrl, inbox, entryPath = SERVER_ENTRY_PATH }) {
  const port = await findFreePort();
  const child = spawn(process.execPath, [entryPath], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'sign-in@example.com',
      PORT: port
    },
    stdio: ['ignore', 'ignore', 'inherit']
  });
  const exitPromise = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;
  while (!(await isListening(url))) {
    if (child.exitCode !== null) throw new Error(`${entryPath} exited with ${child.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }

  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  return { url, inbox, stop, isListening: () => isListening(url) };
}
