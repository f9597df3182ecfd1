import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getError, signIn } from './support/apiClient.js';
import {
  createArray,
  createJpegBytes,
  createLike,
  createPalette,
  createPhoto,
  LATER_TIME
} from './support/records.js';
import { startTestServer } from './support/testServer.js';

const MEBIBYTE = 1024 * 1024;
const PHOTO_ID = randomUUID();
const SEED_SQL = {
  palettes: `
    INSERT INTO palettes (owner_id, id, name, colors, kind, sample_points, created_at, updated_at,
                          synced_at, deleted)
    SELECT $1, gen_random_uuid(), 'Seed', '[]', 'manual', '[]', now(), now(), 'epoch', $3
    FROM generate_series(1, $2)`,
  likes: `
    INSERT INTO likes (owner_id, palette_id, liked_at, updated_at, synced_at, deleted)
    SELECT $1, gen_random_uuid(), now(), now(), 'epoch', $3 FROM generate_series(1, $2)`
};

const server = await startTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

function seedRecords(collection, count, { deleted = false } = {}) {
  return server.database.query(SEED_SQL[collection], [client.user.id, count, deleted]);
}

describe('record limits', () => {
  test.each([
    ['palettes', createPalette],
    ['likes', createLike]
  ])('an account holds 50,000 %s', async (collection, createRecord) => {
    await seedRecords(collection, 49_999);
    await client.pushChanges({ [collection]: [createRecord()] }).expect(204);

    const response = await client.pushChanges({ [collection]: [createRecord()] });

    expect(getError(response)).toEqual({
      status: 403,
      code: 'quota_exceeded',
      message: `An account holds at most 50000 ${collection}.`
    });
  });

  test('a push over a limit writes nothing', async () => {
    await seedRecords('likes', 50_000);

    await client.pushChanges({ palettes: [createPalette()], likes: [createLike()] }).expect(403);

    expect(await client.pullPage('2000-01-01T00:00:00Z')).toMatchObject({
      palettes: [],
      likes: []
    });
  });

  test('a deletion frees capacity in a full account', async () => {
    const like = createLike();
    await seedRecords('likes', 49_999);
    await client.pushChanges({ likes: [like] }).expect(204);
    const deletedLike = { ...like, deleted: true, updatedAt: LATER_TIME };

    await client.pushChanges({ likes: [createLike(), deletedLike] }).expect(204);
  });

  test('deleted records count toward the limit of 200,000 rows', async () => {
    await seedRecords('likes', 200_000, { deleted: true });

    const response = await client.pushChanges({ likes: [createLike()] });

    expect(getError(response)).toMatchObject({
      status: 403,
      message: expect.stringContaining('200000')
    });
  });
});

describe('push size', () => {
  test('500 records of the largest size in each collection are accepted', async () => {
    const name = '🎨'.repeat(60);
    const colors = createArray(10, () => ({ hex: '#000000', name }));
    const samplePoints = createArray(10, () => ({ x: 1 / 3, y: 1 / 7 }));

    await client
      .pushChanges({
        palettes: createArray(500, () => createPalette({ name, colors, samplePoints })),
        likes: createArray(500, createLike),
        photos: createArray(500, createPhoto)
      })
      .expect(204);
  });

  test('501 records get a 400 that names the limit', async () => {
    const response = await client.pushChanges({ likes: createArray(501, createLike) });

    expect(getError(response)).toMatchObject({
      status: 400,
      message: expect.stringContaining('500')
    });
  });
});

describe('photo limits', () => {
  beforeEach(async () => {
    await client.pushChanges({ palettes: [createPalette({ photoId: PHOTO_ID })] }).expect(204);
  });

  function seedPhotoUsage(byteCount) {
    return server.database.query(
      `INSERT INTO photo_files (owner_id, photo_id, byte_count, bytes)
       VALUES ($1, gen_random_uuid(), $2, '')`,
      [client.user.id, byteCount]
    );
  }

  test('a photo of 5 MiB is accepted', async () => {
    await client.uploadPhoto(PHOTO_ID, createJpegBytes(5 * MEBIBYTE)).expect(200);
  });

  test('an account holds 2 GB of photos', async () => {
    await seedPhotoUsage(2e9 - 1000);

    const response = await client.uploadPhoto(PHOTO_ID, createJpegBytes(1001));

    expect(getError(response)).toMatchObject({
      status: 403,
      message: expect.stringContaining('2 GB')
    });
  });

  test('a repeated upload counts once', async () => {
    await seedPhotoUsage(2e9 - 1000);
    await client.uploadPhoto(PHOTO_ID, createJpegBytes(1000)).expect(200);

    await client.uploadPhoto(PHOTO_ID, createJpegBytes(1000)).expect(200);
  });
});

describe.each([
  ['push', 'POST', '/sync/push', 'application/json', 4 * MEBIBYTE],
  ['photo', 'PUT', `/photos/${PHOTO_ID}`, 'image/jpeg', 5 * MEBIBYTE]
])('%s body', (description, method, path, contentType, maxBytes) => {
  const expectedError = {
    status: 413,
    code: 'payload_too_large',
    message: `The body exceeds the limit of ${maxBytes} bytes.`
  };

  /** Sends the headers only; supertest cannot withhold a body. */
  function openRequest(headers) {
    const request = http.request(server.url + path, {
      method,
      headers: { 'Content-Type': contentType, Authorization: `Bearer ${client.token}`, ...headers }
    });
    onTestFinished(() => request.destroy());
    request.flushHeaders();
    return request;
  }

  async function readError(request) {
    const [response] = await once(request, 'response');
    return getError({ status: response.statusCode, body: await json(response) });
  }

  test('an unknown token gets 401 before the body arrives', async () => {
    const request = openRequest({ 'Content-Length': maxBytes, Authorization: 'Bearer unknown' });

    expect(await readError(request)).toMatchObject({ status: 401 });
  });

  test('an excessive Content-Length gets 413 before the body arrives', async () => {
    const request = openRequest({ 'Content-Length': maxBytes + 1 });

    expect(await readError(request)).toEqual(expectedError);
  });

  test('an excessive chunked body gets 413', async () => {
    const request = openRequest({ 'Transfer-Encoding': 'chunked' });

    request.end(Buffer.alloc(maxBytes + 1));

    expect(await readError(request)).toEqual(expectedError);
  });
});
