import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getError, signIn } from './support/apiClient.js';
import { createArray, createLike, createPalette, createPhoto } from './support/records.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const client = await signIn(server);

function createColors(count, overrides) {
  return createArray(count, () => ({ hex: '#1E3A5F', name: null, ...overrides }));
}

describe('invalid records', () => {
  test.each([
    ['NUL in the name', { name: 'a\0b' }],
    ['a lone high surrogate in the name', { name: 'a\ud83c' }],
    ['a lone low surrogate in the name', { name: '\udfa8b' }],
    ['NUL in a color name', { colors: createColors(2, { name: 'a\0b' }) }],
    ['a lone surrogate in a color name', { colors: createColors(2, { name: '\ud83c' }) }],
    ['an empty name', { name: '' }],
    ['a name of 61 code points', { name: 'a'.repeat(61) }],
    ['February 31', { updatedAt: '2025-02-31T10:00:00.000Z' }],
    ['February 29 of a common year', { updatedAt: '2100-02-29T10:00:00.000Z' }],
    ['year 0000', { createdAt: '0000-01-01T10:00:00.000Z' }],
    ['a time without a zone', { updatedAt: '2025-03-01T10:00:00' }],
    ['1 color', { colors: createColors(1) }],
    ['11 colors', { colors: createColors(11) }],
    ['a lower-case hex value', { colors: createColors(2, { hex: '#1e3a5f' }) }],
    ['a sample point outside the photo', { samplePoints: [{ x: 1.1, y: 0 }] }],
    ['11 sample points', { samplePoints: createArray(11, () => ({ x: 0, y: 0 })) }],
    ['an id that is not a UUID', { id: 'harbor' }],
    ['a packId that is not a slug', { packId: 'Starter Kit' }],
    ['an unknown mood', { mood: 'gloomy' }],
    ['a string for a boolean', { deleted: 'false' }],
    ['a missing field', { kind: undefined }],
    ['an ownerId', { ownerId: randomUUID() }]
  ])('a palette with %s is rejected', async (description, overrides) => {
    const response = await client.pushChanges({ palettes: [createPalette(overrides)] });

    expect(getError(response)).toMatchObject({
      status: 400,
      code: 'invalid_records',
      details: [{ collection: 'palettes', index: 0 }]
    });
  });

  test.each([
    ['palettes', createPalette()],
    ['likes', createLike()],
    ['photos', createPhoto()]
  ])('the second occurrence of an id in %s is rejected', async (collection, record) => {
    const response = await client.pushChanges({ [collection]: [record, record] });

    expect(getError(response)).toMatchObject({ status: 400, details: [{ collection, index: 1 }] });
  });

  test('details lists every invalid record among valid ones', async () => {
    const response = await client.pushChanges({
      palettes: [createPalette(), createPalette({ name: '' }), createPalette(), null],
      likes: [createLike({ likedAt: 'yesterday' }), createLike()],
      photos: [createPhoto(), createPhoto({ width: 2 ** 31 })]
    });

    expect(getError(response).details).toEqual([
      { collection: 'palettes', index: 1 },
      { collection: 'palettes', index: 3 },
      { collection: 'likes', index: 0 },
      { collection: 'photos', index: 1 }
    ]);
  });

  test('a push with one invalid record writes none of the valid ones', async () => {
    const palettes = [createPalette(), createPalette({ name: '' })];

    await client.pushChanges({ palettes, likes: [createLike()] }).expect(400);

    expect(await client.pullPage()).toMatchObject({ palettes: [], likes: [] });
  });
});

describe('invalid requests', () => {
  test.each([
    ['malformed JSON', '{"palettes": ['],
    ['an empty body', ''],
    ['an array', '[]'],
    ['a missing collection', '{"palettes": [], "likes": []}'],
    ['a collection that is not an array', '{"palettes": {}, "likes": [], "photos": []}']
  ])('a push with %s gets 400', async (description, body) => {
    const response = await client.sendRequest('post', '/sync/push').type('json').send(body);

    expect(getError(response)).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  test('a push that is not JSON gets 415', async () => {
    const response = await client.sendRequest('post', '/sync/push').type('text').send('palettes');

    expect(getError(response)).toMatchObject({ status: 415, code: 'unsupported_media_type' });
  });

  test.each(['', 'yesterday', '2025-02-31T10:00:00.000000Z', '0000-01-01T10:00:00.000000Z'])(
    'a pull since %j gets 400',
    async (since) => {
      const response = await client.pullChanges().query({ since });

      expect(getError(response)).toMatchObject({ status: 400, code: 'invalid_request' });
    }
  );

  test.each(['harbor', '%E0%A4%A'])('the photo id %j gets 400', async (id) => {
    const response = await client.downloadPhoto(id);

    expect(getError(response)).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  test('an unknown path gets 404', async () => {
    const response = await client.sendRequest('get', '/palettes');

    expect(getError(response)).toMatchObject({ status: 404, code: 'not_found' });
  });
});
