import { afterAll, describe, expect, test } from 'vitest';
import { createApiClient, createEmail, receiveCode, signIn } from './support/apiClient.js';
import { createTemporaryDatabase } from './support/databases.js';
import {
  createArray,
  createJpegBytes,
  createLike,
  createPalette,
  createPhoto
} from './support/records.js';
import { startServerProcess } from './support/serverProcess.js';
import { startSmtpInbox } from './support/smtpInbox.js';

const temporaryDatabase = await createTemporaryDatabase();
const inbox = await startSmtpInbox();
const [firstServer, secondServer] = await Promise.all(
  createArray(2, () => startServerProcess({ databaseUrl: temporaryDatabase.url, inbox }))
);

afterAll(async () => {
  await Promise.all([firstServer.stop(), secondServer.stop(), inbox.close()]);
  await temporaryDatabase.drop();
});

/** Resolves to one client for each server process, with the same session. */
async function signInToBothServers() {
  const client = await signIn(firstServer);
  return [client, createApiClient(secondServer.url, client.token)];
}

function listIds({ palettes, likes, photos }) {
  return [...palettes, ...likes, ...photos].map((record) => record.id ?? record.paletteId);
}

/** Sends `pushCount` pushes in sequence and resolves to the ids of their records. */
async function pushRepeatedly(client, pushCount) {
  const ids = [];
  for (let index = 0; index < pushCount; index += 1) {
    const changes = {
      palettes: createArray(3, createPalette),
      likes: createArray(3, createLike),
      photos: createArray(3, createPhoto)
    };
    await client.pushChanges(changes).expect(204);
    ids.push(...listIds(changes));
  }
  return ids;
}

/** Pulls continuously until `signal` aborts, then up to the last page. Resolves to the ids. */
async function pullUntilAborted(client, signal) {
  const ids = [];
  let cursor;
  let isComplete = false;
  while (!isComplete) {
    const wasAborted = signal.aborted;
    const page = await client.pullPage(cursor);
    ids.push(...listIds(page));
    cursor = page.cursor;
    isComplete = wasAborted && !page.hasMore;
  }
  return ids;
}

describe('two server processes on one database', () => {
  test('pulls during concurrent pushes return every record exactly once', async () => {
    const clients = await signInToBothServers();
    const controller = new AbortController();
    const pulls = clients.map((client) => pullUntilAborted(client, controller.signal));

    const pushes = clients.flatMap((client) => createArray(3, () => pushRepeatedly(client, 20)));
    const pushedIds = (await Promise.all(pushes)).flat().sort();
    controller.abort();

    for (const pulledIds of await Promise.all(pulls)) {
      expect(pulledIds.sort()).toEqual(pushedIds);
    }
  });

  test('concurrent edits of one palette end with the latest updatedAt', async () => {
    const clients = await signInToBothServers();
    const palette = createPalette();
    const versions = [5, 9, 1, 7, 3, 8, 2, 6].map((second) => ({
      ...palette,
      name: `Version ${second}`,
      updatedAt: `2025-03-01T10:00:0${second}.000Z`
    }));

    await Promise.all(
      versions.map((version, index) =>
        clients[index % 2].pushChanges({ palettes: [version] }).expect(204)
      )
    );

    expect(await clients[0].pullPage()).toMatchObject({ palettes: [{ name: 'Version 9' }] });
  });

  test('one process verifies a code that the other sent', async () => {
    const email = createEmail();
    const code = await receiveCode(firstServer, email);

    await createApiClient(secondServer.url).verifyCode(email, code).expect(200);
  });

  test('one process rejects a token that the other revoked', async () => {
    const [firstClient, secondClient] = await signInToBothServers();
    await secondClient.pullChanges().expect(200);

    await firstClient.deleteSession().expect(204);

    await secondClient.pullChanges().expect(401);
  });

  test('one process serves a photo that the other stored', async () => {
    const [firstClient, secondClient] = await signInToBothServers();
    const { id: photoId } = createPhoto();
    const bytes = createJpegBytes();
    await firstClient.pushChanges({ palettes: [createPalette({ photoId })] }).expect(204);

    await firstClient.uploadPhoto(photoId, bytes).expect(200);

    await secondClient.downloadPhoto(photoId).expect(200, bytes);
  });

  test('both processes share one rate limit', async () => {
    const email = createEmail();
    await Promise.all(createArray(5, () => receiveCode(firstServer, email)));

    await createApiClient(secondServer.url).requestCode(email).expect(429);
  });
});
