import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { signIn } from './support/apiClient.js';
import {
  createArray,
  createLike,
  createPalette,
  createPhoto,
  EARLIER_TIME,
  LATER_TIME
} from './support/records.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

const PALETTE_EDIT = {
  name: 'Sunset',
  colors: [
    { hex: '#FF0000', name: null },
    { hex: '#FFAA00', name: 'Amber' }
  ],
  kind: 'photo',
  packId: 'starter-kit',
  mood: 'warm',
  harmony: 'analogous',
  baseColor: '#FF0000',
  photoId: randomUUID(),
  samplePoints: [
    { x: 0, y: 1 },
    { x: 1 / 3, y: 1e-7 }
  ],
  createdAt: '2024-02-29T23:59:59.999Z',
  deleted: true
};

describe.each([
  ['palettes', createPalette(), PALETTE_EDIT],
  ['likes', createLike(), { likedAt: LATER_TIME, deleted: true }],
  ['photos', createPhoto(), { width: 800, height: 600 }]
])('%s', (collection, original, edit) => {
  const laterVersion = { ...original, ...edit, updatedAt: LATER_TIME };

  function pushRecord(record) {
    return client.pushChanges({ [collection]: [record] }).expect(204);
  }

  async function pullRecords(since) {
    const page = await client.pullPage(since);
    return page[collection];
  }

  test('a pushed record is pulled unchanged', async () => {
    await pushRecord(original);

    expect(await pullRecords()).toEqual([original]);
  });

  test('a later updatedAt replaces every field', async () => {
    await pushRecord(original);
    const { cursor } = await client.pullPage();

    await pushRecord(laterVersion);

    expect(await pullRecords(cursor)).toEqual([laterVersion]);
  });

  test('an earlier updatedAt keeps the stored record', async () => {
    await pushRecord(laterVersion);

    await pushRecord(original);

    expect(await pullRecords()).toEqual([laterVersion]);
  });

  test('an equal updatedAt keeps the stored record', async () => {
    await pushRecord(original);

    await pushRecord({ ...original, ...edit });

    expect(await pullRecords()).toEqual([original]);
  });

  test('a push repeated after a lost response produces no new change', async () => {
    await pushRecord(original);
    const { cursor } = await client.pullPage();

    await pushRecord(original);

    expect(await pullRecords(cursor)).toEqual([]);
  });
});

test.each([
  ['60 emoji', '🎨'.repeat(60)],
  ['several scripts', 'Закат 夕焼け غروب'],
  ['quotes and backslashes', `it's "blue" \\u0000 $1; --`],
  ['the word null', 'null']
])('a name with %s is pulled unchanged', async (description, name) => {
  const palette = createPalette({ name, colors: createArray(2, () => ({ hex: '#000000', name })) });

  await client.pushChanges({ palettes: [palette] }).expect(204);

  expect(await client.pullPage()).toMatchObject({ palettes: [palette] });
});

describe('cursor', () => {
  test('a late push of an offline edit reaches a device that synced in between', async () => {
    const tablet = await signIn(server, client.user.email);
    const offlineEdit = createPalette({ updatedAt: EARLIER_TIME });
    await tablet.pushChanges({ palettes: [createPalette({ updatedAt: LATER_TIME })] }).expect(204);
    const { cursor } = await tablet.pullPage();

    await client.pushChanges({ palettes: [offlineEdit] }).expect(204);

    expect(await tablet.pullPage(cursor)).toMatchObject({ palettes: [offlineEdit] });
  });

  test('the cursor of an empty account precedes its first record', async () => {
    const { cursor } = await client.pullPage();
    const palette = createPalette();

    await client.pushChanges({ palettes: [palette] }).expect(204);

    expect(await client.pullPage(cursor)).toMatchObject({ palettes: [palette] });
  });

  test('a pull with the latest cursor returns no records and the same cursor', async () => {
    await client.pushChanges({ palettes: [createPalette()] }).expect(204);
    const { cursor } = await client.pullPage();

    const page = await client.pullPage(cursor);

    expect(page).toEqual({ palettes: [], likes: [], photos: [], cursor, hasMore: false });
  });

  test('a record pushed after the database clock went back is pulled', async () => {
    await server.database.query(
      "UPDATE users SET last_synced_at = now() + interval '1 hour' WHERE id = $1",
      [client.user.id]
    );
    const { cursor } = await client.pullPage();
    const palette = createPalette();

    await client.pushChanges({ palettes: [palette] }).expect(204);

    expect(await client.pullPage(cursor)).toMatchObject({ palettes: [palette] });
  });

  test('since accepts unencoded colons', async () => {
    await client.sendRequest('get', '/sync/pull?since=2025-03-01T10:00:00.123456Z').expect(200);
  });
});

describe('pagination', () => {
  test('exactly 500 records are one page', async () => {
    await client.pushChanges({ likes: createArray(500, createLike) }).expect(204);

    const { likes, hasMore } = await client.pullPage();

    expect([likes.length, hasMore]).toEqual([500, false]);
  });

  test('two pages return each record of one large push once', async () => {
    const palettes = createArray(300, createPalette);
    const likes = createArray(300, createLike);
    const photos = createArray(300, createPhoto);
    await client.pushChanges({ palettes, likes, photos }).expect(204);

    const firstPage = await client.pullPage();
    const secondPage = await client.pullPage(firstPage.cursor);

    expect([firstPage, secondPage]).toMatchObject([
      { palettes, likes: likes.slice(0, 200), photos: [], hasMore: true },
      { palettes: [], likes: likes.slice(200), photos, hasMore: false }
    ]);
  });
});
