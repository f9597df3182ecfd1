import { createContainer } from '../../createContainer';
import {
  BLUE,
  createGrayImageWithRedArea,
  createStripedImage,
  encodePng,
  RED,
  TRANSPARENT
} from '../support/images';
import { createFakeServices } from '../support/renderApp';

function setUpPhotos(bytes = encodePng(createGrayImageWithRedArea())) {
  const { photos, paletteStore, services } = createContainer(createFakeServices());
  const { photoFiles } = services;
  return { photos, photoFiles, ...paletteStore.getState(), uri: photoFiles.addCachedFile(bytes) };
}

test('createDraftFromPhoto returns five colors with their points', async () => {
  const { photos, uri } = setUpPhotos();

  const draft = await photos.createDraftFromPhoto(uri);

  expect(draft.kind).toBe('photo');
  expect(draft.colors).toHaveLength(5);
  const redIndex = draft.colors.findIndex((color) => color.hex === '#DC1E1E');
  expect(draft.samplePoints[redIndex]).toEqual({
    x: expect.closeTo(0.75, 1),
    y: expect.closeTo(0.25, 1)
  });
});

test('a large photo is stored with a longest side of 2048 pixels', async () => {
  const { photos, uri } = setUpPhotos(encodePng(createStripedImage([RED, BLUE], 20, 4096)));

  const { photoId } = await photos.createDraftFromPhoto(uri);

  expect(await photos.getPhotoSource(photoId)).toEqual({
    uri: `file:///app/documents/photos/${photoId}.jpg`,
    width: 10,
    height: 2048
  });
});

test.each([
  ['unreadable', Buffer.from('not an image')],
  ['transparent', encodePng(createStripedImage([TRANSPARENT]))]
])('an image that is %s rejects with that code and stores nothing', async (code, bytes) => {
  const { photos, photoFiles, uri } = setUpPhotos(bytes);
  const writeBytes = jest.spyOn(photoFiles, 'writeBytes');

  await expect(photos.createDraftFromPhoto(uri)).rejects.toMatchObject({ code });

  expect(writeBytes).not.toHaveBeenCalled();
});

test('a failed write rejects with the code notStored', async () => {
  const { photos, photoFiles, uri } = setUpPhotos();
  jest.spyOn(photoFiles, 'writeBytes').mockRejectedValue(new Error('No space left on device'));

  await expect(photos.createDraftFromPhoto(uri)).rejects.toMatchObject({ code: 'notStored' });
});

test('getPhotoSource returns null when the record exists and the file does not', async () => {
  const { photos, photoFiles, uri } = setUpPhotos();
  const { photoId } = await photos.createDraftFromPhoto(uri);

  await photoFiles.deleteFile(`photos/${photoId}.jpg`);

  expect(await photos.getPhotoSource(photoId)).toBeNull();
});

test('deleteUnreferencedFiles deletes only the photo of a deleted palette', async () => {
  const { photos, photoFiles, savePalette, deletePalette, uri } = setUpPhotos();
  const kept = await savePalette({ ...(await photos.createDraftFromPhoto(uri)), name: 'Kept' });
  const deleted = await savePalette({
    ...(await photos.createDraftFromPhoto(uri)),
    name: 'Deleted'
  });
  await deletePalette(deleted.id);

  await photos.deleteUnreferencedFiles();

  expect(await photoFiles.resolveUri(`photos/${deleted.photoId}.jpg`)).toBeNull();
  expect(await photos.getPhotoSource(kept.photoId)).not.toBeNull();
});
