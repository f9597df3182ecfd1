import { spawnSync } from 'node:child_process';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '../src/config.js';
import { signIn, startRequest } from './support/apiClient.js';
import { createTemporaryDatabase } from './support/databases.js';
import { acquireLock } from './support/locks.js';
import { createPalette } from './support/records.js';
import { SERVER_ENTRY_PATH, startServerProcess } from './support/serverProcess.js';
import { startSmtpInbox } from './support/smtpInbox.js';

const VALID_ENV = {
  DATABASE_URL: 'postgres://database.invalid/fandeck',
  SMTP_URL: 'smtps://smtp.invalid',
  MAIL_FROM: 'sign-in@example.com'
};

function runServerUntilExit(env) {
  // This directory has no .env file that could supply a missing variable.
  const options = { env, cwd: import.meta.dirname, encoding: 'utf8', timeout: 30_000 };
  return spawnSync(process.execPath, [SERVER_ENTRY_PATH], options);
}

describe('configuration', () => {
  test('defaults to port 4000 and no trusted proxy', () => {
    const { PORT, TRUST_PROXY } = loadConfig(VALID_ENV);

    expect({ PORT, TRUST_PROXY }).toEqual({ PORT: 4000, TRUST_PROXY: 0 });
  });

  test.each([
    ['DATABASE_URL', undefined],
    ['SMTP_URL', 'https://smtp.invalid'],
    ['MAIL_FROM', ''],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true']
  ])('the process exits and names %s when it is %j', (name, value) => {
    const { status, stderr } = runServerUntilExit({ ...VALID_ENV, [name]: value });

    expect(status).toBe(1);
    expect(stderr).toContain(name);
  });

  test('the report of an invalid URL omits its password', () => {
    const { stderr } = runServerUntilExit({ ...VALID_ENV, SMTP_URL: 'user:secret@smtp.invalid' });

    expect(stderr).toContain('SMTP_URL');
    expect(stderr).not.toContain('secret');
  });
});

test('on SIGTERM the process completes a request in progress and exits with 0', async () => {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  const server = await startServerProcess({ databaseUrl, inbox });
  onTestFinished(server.stop);
  const client = await signIn(server);
  const lock = await acquireLock(databaseUrl, 'LOCK TABLE palettes');
  const push = startRequest(client.pushChanges({ palettes: [createPalette()] }));
  await lock.waitForBlockedQueries(1);

  const exitCode = server.stop();
  await expect.poll(server.isListening, { timeout: 8000 }).toBe(false);
  await lock.release();

  await expect(push).resolves.toHaveProperty('status', 204);
  await expect(exitCode).resolves.toBe(0);
});
