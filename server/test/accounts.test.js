import { describe, expect, test } from 'vitest';
import { getError, receiveCode, signIn, startRequest } from './support/apiClient.js';
import { acquireLock } from './support/locks.js';
import {
  createJpegBytes,
  createLike,
  createPalette,
  createPhoto,
  LATER_TIME
} from './support/records.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { database, temporaryDatabase } = server;

async function createPopulatedAccount() {
  const client = await signIn(server);
  const photo = createPhoto();
  const palette = createPalette({ kind: 'photo', photoId: photo.id });
  const like = createLike({ paletteId: palette.id });
  const bytes = createJpegBytes();
  await client.pushChanges({ palettes: [palette], likes: [like], photos: [photo] }).expect(204);
  await client.uploadPhoto(photo.id, bytes).expect(200);
  return { client, palette, like, photo, bytes };
}

async function listNonEmptyTables() {
  const { rows } = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename"
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await database.query(`SELECT 1 FROM ${tablename}`);
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('account isolation', () => {
  test("a pull omits another account's records", async () => {
    await createPopulatedAccount();
    const otherClient = await signIn(server);

    expect(await otherClient.pullPage()).toMatchObject({ palettes: [], likes: [], photos: [] });
  });

  test("a push with another account's ids leaves that account's records unchanged", async () => {
    const { client, palette, like, photo } = await createPopulatedAccount();
    const expectedPage = await client.pullPage();
    const otherClient = await signIn(server);

    await otherClient
      .pushChanges({
        palettes: [{ ...palette, deleted: true, updatedAt: LATER_TIME }],
        likes: [{ ...like, deleted: true, updatedAt: LATER_TIME }],
        photos: [{ ...photo, width: 1, updatedAt: LATER_TIME }]
      })
      .expect(204);

    expect(await client.pullPage()).toEqual(expectedPage);
  });

  test("a download of another account's photo id gets 404", async () => {
    const { palette, photo } = await createPopulatedAccount();
    const otherClient = await signIn(server);
    await otherClient.pushChanges({ palettes: [palette], photos: [photo] }).expect(204);

    await otherClient.downloadPhoto(photo.id).expect(404);
  });

  test("another account's palette does not permit an upload", async () => {
    const { photo } = await createPopulatedAccount();
    const otherClient = await signIn(server);

    await otherClient.uploadPhoto(photo.id, createJpegBytes()).expect(409);
  });

  test("an upload with another account's photo id leaves that account's file unchanged", async () => {
    const { client, palette, photo, bytes } = await createPopulatedAccount();
    const otherClient = await signIn(server);
    await otherClient.pushChanges({ palettes: [palette], photos: [photo] }).expect(204);

    await otherClient.uploadPhoto(photo.id, createJpegBytes()).expect(200);

    await client.downloadPhoto(photo.id).expect(200, bytes);
  });
});

describe('DELETE /account', () => {
  test('deletes every row of the account', async () => {
    await database.query('DELETE FROM users');
    const { client } = await createPopulatedAccount();
    await receiveCode(server, client.user.email);

    await client.deleteAccount().expect(204);

    expect(await listNonEmptyTables()).toEqual(['pgmigrations', 'rate_limits']);
  });

  test("revokes the sessions of the user's other devices", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.user.email);

    await phone.deleteAccount().expect(204);

    await tablet.pullChanges().expect(401);
  });

  test('keeps other accounts', async () => {
    const { client } = await createPopulatedAccount();
    const expectedPage = await client.pullPage();
    const otherClient = await signIn(server);

    await otherClient.deleteAccount().expect(204);

    expect(await client.pullPage()).toEqual(expectedPage);
  });

  test('gives the email a new user id at its next sign-in', async () => {
    const client = await signIn(server);
    await client.deleteAccount().expect(204);

    const { user } = await signIn(server, client.user.email);

    expect(user.id).not.toBe(client.user.id);
  });

  test('fails a concurrent push with 401', async () => {
    const client = await signIn(server);
    const lock = await acquireLock(temporaryDatabase.url, 'LOCK TABLE sign_in_codes');
    const deletion = startRequest(client.deleteAccount().expect(204));
    await lock.waitForBlockedQueries(1);
    const push = startRequest(client.pushChanges({ palettes: [createPalette()] }));
    await lock.waitForBlockedQueries(2);

    await lock.release();

    await deletion;
    expect(getError(await push)).toMatchObject({ status: 401, code: 'unauthorized' });
  });
});
