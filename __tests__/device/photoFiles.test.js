import { Paths } from 'expo-file-system';
import { photoFiles } from '../../device/photoFiles';

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

test('writeBytes returns a path relative to the documents directory', async () => {
  const localUri = await photoFiles.writeBytes('relative', BYTES);

  expect(localUri).toBe('photos/relative.jpg');
  expect(await photoFiles.resolveUri(localUri)).toBe(`${Paths.document.uri}photos/relative.jpg`);
});

test('writeBytes replaces an existing file', async () => {
  await photoFiles.writeBytes('replaced', Uint8Array.of(1, 2, 3, 4, 5));

  const localUri = await photoFiles.writeBytes('replaced', BYTES);

  expect(await photoFiles.readBytes(localUri)).toEqual(BYTES);
});

test('a deleted file has no URI', async () => {
  const localUri = await photoFiles.writeBytes('deleted', BYTES);

  await photoFiles.deleteFile(localUri);

  expect(await photoFiles.resolveUri(localUri)).toBeNull();
});

test('deleteFile accepts a file that does not exist', async () => {
  await expect(photoFiles.deleteFile('photos/absent.jpg')).resolves.toBeUndefined();
});

test.each([
  ['document', true],
  ['cache', true],
  ['bundle', false]
])('isInAppContainer for a file in the %s directory is %s', (directoryName, expected) => {
  expect(photoFiles.isInAppContainer(`${Paths[directoryName].uri}photo.jpg`)).toBe(expected);
});
