import { getPhotoPath, isInsideDirectories } from '../../../libs/photo/filePaths';

const DIRECTORY_URIS = ['file:///var/app/Documents/', 'file:///var/app%20group'];

test.each([
  'file:///var/app/Documents/photo.jpg',
  'file:///private/var/app/Documents/Inbox/photo.jpg',
  'file:///var/app%20group/100%25%20caf%C3%A9..jpg',
  'file:///var/app group/photo.jpg'
])('accepts %s', (uri) => {
  expect(isInsideDirectories(uri, DIRECTORY_URIS)).toBe(true);
});

test.each([
  'file:///var/other/photo.jpg',
  'file:///var/app/Documents/',
  'file:///var/app/DocumentsCopy/photo.jpg',
  'file:///var/app/Documents/../photo.jpg',
  'file:///var/app/Documents/%2e%2E/photo.jpg',
  'file:///var/app/Documents/..%2Fphoto.jpg',
  'file:///var/app/Documents/%252e%252e/photo.jpg',
  'file:///var/app/Documents/.\t./photo.jpg',
  'file:///var/app/Documents/..\\photo.jpg',
  'file:///var/app/Documents/..%00/photo.jpg',
  'file:///var/app/Documents/%E0%A4',
  'file://host/var/app/Documents/photo.jpg',
  'content://var/app/Documents/photo.jpg',
  '/var/app/Documents/photo.jpg',
  undefined
])('rejects %j', (uri) => {
  expect(isInsideDirectories(uri, DIRECTORY_URIS)).toBe(false);
});

test('a photo id cannot leave the photos directory', () => {
  expect(() => getPhotoPath('../fandeck')).toThrow('photoId is not a file name');
});
