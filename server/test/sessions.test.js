import { describe, expect, test } from 'vitest';
import { deleteExpiredRows } from '../src/domain/cleanup.js';
import {
  createApiClient,
  createEmail,
  getError,
  receiveCode,
  signIn
} from './support/apiClient.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { anonymous, database } = server;
const PHOTO_PATH = '/photos/00000000-0000-4000-8000-000000000000';

function ageSessions({ user }, interval) {
  return database.query(
    'UPDATE sessions SET last_used_at = last_used_at - $2::interval WHERE user_id = $1',
    [user.id, interval]
  );
}

describe('authentication', () => {
  test.each([
    ['post', '/sync/push'],
    ['get', '/sync/pull'],
    ['put', PHOTO_PATH],
    ['get', PHOTO_PATH],
    ['delete', '/auth/session'],
    ['delete', '/account']
  ])('%s %s responds 401 without a token', async (method, path) => {
    const response = await anonymous.sendRequest(method, path);

    expect(getError(response)).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  test('an unknown token gets 401', async () => {
    await createApiClient(server.url, 'unknown-token').pullChanges().expect(401);
  });

  test('a token expires after 180 idle days', async () => {
    const client = await signIn(server);
    await ageSessions(client, '180 days 2 hours');

    await client.pullChanges().expect(401);
  });

  test('a request restarts the idle period', async () => {
    const client = await signIn(server);
    await ageSessions(client, '179 days');
    await client.pullChanges().expect(200);
    await ageSessions(client, '179 days');

    await client.pullChanges().expect(200);
  });

  test('the database does not hold the token', async () => {
    const { token, user } = await signIn(server);

    const { rows } = await database.query('SELECT * FROM sessions WHERE user_id = $1', [user.id]);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('DELETE /auth/session', () => {
  test('revokes the token', async () => {
    const client = await signIn(server);

    await client.deleteSession().expect(204);

    await client.pullChanges().expect(401);
  });

  test("keeps the sessions of the user's other devices", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.user.email);

    await phone.deleteSession().expect(204);

    await tablet.pullChanges().expect(200);
  });
});

describe('deleteExpiredRows', () => {
  test('deletes only expired sessions', async () => {
    await database.query('DELETE FROM sessions');
    const activeClient = await signIn(server);
    await ageSessions(await signIn(server), '181 days');

    await deleteExpiredRows(database);

    const { rows } = await database.query('SELECT user_id FROM sessions');
    expect(rows).toEqual([{ user_id: activeClient.user.id }]);
  });

  test('deletes only expired codes', async () => {
    await receiveCode(server, createEmail());
    await database.query("UPDATE sign_in_codes SET expires_at = now() - interval '25 hours'");
    await receiveCode(server, createEmail());

    await deleteExpiredRows(database);

    const { rows } = await database.query(
      'SELECT expires_at > now() AS is_valid FROM sign_in_codes'
    );
    expect(rows).toEqual([{ is_valid: true }]);
  });
});
