import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { getError, signIn } from './support/apiClient.js';
import { createJpegBytes, createPalette, createPhoto, LATER_TIME } from './support/records.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const photo = createPhoto();
const palette = createPalette({ kind: 'photo', photoId: photo.id });
const bytes = createJpegBytes();
let client;

beforeEach(async () => {
  client = await signIn(server);
  await client.pushChanges({ palettes: [palette], photos: [photo] }).expect(204);
});

function pushPaletteEdit(edit) {
  return client
    .pushChanges({ palettes: [{ ...palette, ...edit, updatedAt: LATER_TIME }] })
    .expect(204);
}

describe('upload', () => {
  test('another device downloads the same bytes', async () => {
    const tablet = await signIn(server, client.user.email);

    await client.uploadPhoto(photo.id, bytes).expect(200);

    await tablet.downloadPhoto(photo.id).expect('Content-Type', 'image/jpeg').expect(200, bytes);
  });

  test('the next pull returns the photo with its remoteKey', async () => {
    const { cursor } = await client.pullPage();

    const { body } = await client.uploadPhoto(photo.id, bytes).expect(200);

    const { photos } = await client.pullPage(cursor);
    expect(photos).toEqual([{ ...photo, remoteKey: body.remoteKey }]);
  });

  test('a repeated upload returns the same remoteKey', async () => {
    const { body } = await client.uploadPhoto(photo.id, bytes).expect(200);

    await client.uploadPhoto(photo.id, bytes).expect(200, body);
  });

  test('a photo record pushed after its file gets the remoteKey', async () => {
    const latePhoto = createPhoto();
    await pushPaletteEdit({ photoId: latePhoto.id });
    const { body } = await client.uploadPhoto(latePhoto.id, bytes).expect(200);

    await client.pushChanges({ photos: [latePhoto] }).expect(204);

    const { photos } = await client.pullPage();
    expect(photos).toContainEqual({ ...latePhoto, remoteKey: body.remoteKey });
  });

  test('a photo that no palette refers to is rejected', async () => {
    const response = await client.uploadPhoto(randomUUID(), bytes);

    expect(getError(response)).toMatchObject({ status: 409, code: 'photo_not_referenced' });
  });

  test('the photo of a deleted palette is rejected', async () => {
    await pushPaletteEdit({ deleted: true });

    const response = await client.uploadPhoto(photo.id, bytes);

    expect(getError(response)).toMatchObject({ status: 409, code: 'photo_not_referenced' });
  });

  test.each([
    ['an empty body', Buffer.alloc(0)],
    ['a PNG file', Buffer.from('89504e470d0a1a0a', 'hex')]
  ])('%s is rejected', async (description, body) => {
    const response = await client.uploadPhoto(photo.id, body);

    expect(getError(response)).toMatchObject({ status: 400, code: 'invalid_photo' });
  });

  test('another content type gets 415', async () => {
    await client.uploadPhoto(photo.id, bytes).type('png').expect(415);
  });
});

test('a download before the upload gets 404', async () => {
  const response = await client.downloadPhoto(photo.id);

  expect(getError(response)).toMatchObject({ status: 404, code: 'not_found' });
});

test('a push cannot set remoteKey', async () => {
  const photos = [{ ...photo, remoteKey: 'from-device', updatedAt: LATER_TIME }];

  await client.pushChanges({ photos }).expect(204);

  expect(await client.pullPage()).toMatchObject({
    photos: [{ remoteKey: null, updatedAt: LATER_TIME }]
  });
});

describe('erasure', () => {
  beforeEach(async () => {
    await client.uploadPhoto(photo.id, bytes).expect(200);
  });

  test.each([
    ['is deleted', { deleted: true }],
    ['stops referring to it', { photoId: null }]
  ])('the file is erased when its only palette %s', async (description, edit) => {
    await pushPaletteEdit(edit);

    await client.downloadPhoto(photo.id).expect(404);
  });

  test('the file is kept while another palette refers to it', async () => {
    await client.pushChanges({ palettes: [createPalette({ photoId: photo.id })] }).expect(204);

    await pushPaletteEdit({ deleted: true });

    await client.downloadPhoto(photo.id).expect(200, bytes);
  });

  test('the file is kept when a deletion loses a conflict', async () => {
    await pushPaletteEdit({ name: 'Renamed' });

    await client.pushChanges({ palettes: [{ ...palette, deleted: true }] }).expect(204);

    await client.downloadPhoto(photo.id).expect(200, bytes);
  });

  test('the next pull returns the photo with a null remoteKey', async () => {
    const { cursor } = await client.pullPage();

    await pushPaletteEdit({ deleted: true });

    const { photos } = await client.pullPage(cursor);
    expect(photos).toEqual([{ ...photo, remoteKey: null }]);
  });
});
