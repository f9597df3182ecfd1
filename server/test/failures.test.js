import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createEmail, getError, receiveCode, signIn, startRequest } from './support/apiClient.js';
import { runMaintenanceQuery } from './support/databases.js';
import { acquireLock } from './support/locks.js';
import { createLike, createPalette } from './support/records.js';
import { startTestServer } from './support/testServer.js';

const onMessage = vi.fn();
const server = await startTestServer({ onMessage });
const serverWithoutSmtp = await startTestServer();
const { anonymous, database, temporaryDatabase, logLines } = server;

function refuseNextEmail() {
  onMessage.mockImplementationOnce(({ recipients }) => {
    throw new Error(`Mailbox ${recipients[0]} is unavailable`);
  });
}

function setConnectionsAllowed(isAllowed) {
  const { url, name } = temporaryDatabase;
  return runMaintenanceQuery(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
}

/** Terminates the test database's connections and refuses new ones, as a restart does. */
async function startDatabaseOutage() {
  onTestFinished(() => setConnectionsAllowed(true));
  await setConnectionsAllowed(false);
  await runMaintenanceQuery(
    temporaryDatabase.url,
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
    [temporaryDatabase.name]
  );
}

/** Makes every palette write fail with a PostgreSQL error that quotes the row. */
async function addFailingConstraint() {
  await database.query('ALTER TABLE palettes ADD CONSTRAINT always_fails CHECK (false) NOT VALID');
  onTestFinished(() => database.query('ALTER TABLE palettes DROP CONSTRAINT always_fails'));
}

describe('SMTP failure', () => {
  test('an unreachable SMTP server gives 503', async () => {
    await serverWithoutSmtp.inbox.close();

    const response = await serverWithoutSmtp.anonymous.requestCode(createEmail());

    expect(getError(response)).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  test('a refused email gives 503', async () => {
    refuseNextEmail();

    const response = await anonymous.requestCode(createEmail());

    expect(getError(response)).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  test('a refused email leaves the previous code valid', async () => {
    const email = createEmail();
    const code = await receiveCode(server, email);
    refuseNextEmail();

    await anonymous.requestCode(email).expect(503);

    await anonymous.verifyCode(email, code).expect(200);
  });
});

describe('database failure', () => {
  test('/health responds 200 while PostgreSQL answers', async () => {
    await anonymous.getHealth().expect(200, { status: 'ok' });
  });

  test('/health responds 503 during an outage', async () => {
    await startDatabaseOutage();

    await anonymous.getHealth().expect(503);
  });

  test('a valid token gets 503, not 401, during an outage', async () => {
    const client = await signIn(server);
    await startDatabaseOutage();

    const response = await client.pullChanges();

    expect(getError(response)).toMatchObject({ status: 503, code: 'database_unavailable' });
  });

  test('the server reconnects after an outage', async () => {
    const client = await signIn(server);
    await startDatabaseOutage();
    await client.pullChanges().expect(503);

    await setConnectionsAllowed(true);

    await client.pullChanges().expect(200);
  });

  test('a push that loses its connection mid-transaction writes nothing', async () => {
    const client = await signIn(server);
    const lock = await acquireLock(temporaryDatabase.url, 'LOCK TABLE likes IN SHARE MODE');
    const push = startRequest(
      client.pushChanges({ palettes: [createPalette()], likes: [createLike()] })
    );
    const [pid] = await lock.waitForBlockedQueries(1);

    await database.query('SELECT pg_terminate_backend($1)', [pid]);

    expect(getError(await push)).toMatchObject({ status: 503, code: 'database_unavailable' });
    expect(await client.pullPage()).toMatchObject({ palettes: [], likes: [] });
  });

  test('an unexpected error gives a 500 without internal details', async () => {
    const client = await signIn(server);
    await addFailingConstraint();

    const response = await client.pushChanges({ palettes: [createPalette()] });

    expect(getError(response)).toEqual({
      status: 500,
      code: 'internal_error',
      message: 'The server failed to process the request.'
    });
  });
});

describe('logs', () => {
  test('a request is logged without its headers, query or IP address', async () => {
    const client = await signIn(server);

    await client.pullPage('2025-03-01T10:00:00Z');

    expect(JSON.parse(logLines.at(-1))).toEqual({
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      msg: 'request',
      method: 'GET',
      path: '/sync/pull',
      status: 200,
      durationMs: expect.any(Number)
    });
  });

  test('a sign-in is logged without its email, code or token', async () => {
    const { user, token } = await signIn(server);
    const { code } = server.inbox.findLatestMessage(user.email);

    const log = logLines.slice(-2).join('');

    expect(log).toContain('/auth/verify');
    expect(log).not.toMatch(new RegExp(`${user.email}|\\b${code}\\b|${token}`));
  });

  test('an SMTP error is logged without the recipient', async () => {
    const email = createEmail();
    refuseNextEmail();

    await anonymous.requestCode(email).expect(503);

    expect(JSON.parse(logLines.at(-1)).err.cause.code).toBe('EMESSAGE');
    expect(logLines.at(-1)).not.toContain(email);
  });

  test('a PostgreSQL error is logged without the row', async () => {
    const client = await signIn(server);
    await addFailingConstraint();

    await client.pushChanges({ palettes: [createPalette({ name: 'Harbor' })] }).expect(500);

    expect(JSON.parse(logLines.at(-1)).err).toMatchObject({ type: 'DatabaseError', code: '23514' });
    expect(logLines.at(-1)).not.toContain('Harbor');
  });
});
