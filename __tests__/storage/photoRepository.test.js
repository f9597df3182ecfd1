import { buildPaletteRecord, createTestRepositories } from '../support/createTestRepositories';

const photo = { id: 'photo-1', localUri: 'photos/photo-1.jpg', width: 800, height: 600 };
const palette = buildPaletteRecord({ kind: 'photo', photoId: photo.id });
let accountRepository, paletteRepository, photoRepository, syncRepository;

beforeEach(async () => {
  ({ accountRepository, paletteRepository, photoRepository, syncRepository } =
    createTestRepositories());
  await accountRepository.assignOwner({ id: 'user-1', email: 'ada@example.com' });
  await photoRepository.savePhoto(photo);
  await paletteRepository.savePalettes([palette, buildPaletteRecord()]);
});

async function markAllSynced() {
  await syncRepository.setSyncState(await syncRepository.getPendingBatch(10), 'synced');
}

test('getPhoto returns a saved photo', async () => {
  expect(await photoRepository.getPhoto(photo.id)).toEqual({
    ...photo,
    remoteKey: null,
    uploadState: 'local'
  });
});

test('getPhoto returns null for an unknown id', async () => {
  expect(await photoRepository.getPhoto('unknown')).toBeNull();
});

test('the photo of a deleted palette is unreferenced', async () => {
  await paletteRepository.deletePalette(palette.id);

  expect(await photoRepository.listUnreferencedPhotos()).toMatchObject([photo]);
});

test('a photo that a second palette still uses is not unreferenced', async () => {
  await paletteRepository.savePalettes([buildPaletteRecord({ photoId: photo.id })]);

  await paletteRepository.deletePalette(palette.id);

  expect(await photoRepository.listUnreferencedPhotos()).toEqual([]);
});

test('clearLocalUri removes a photo from the unreferenced list', async () => {
  await paletteRepository.deletePalette(palette.id);

  await photoRepository.clearLocalUri(photo.id);

  expect(await photoRepository.listUnreferencedPhotos()).toEqual([]);
});

test('a photo is not uploaded before its palette is pushed', async () => {
  expect(await photoRepository.listPhotosToUpload()).toEqual([]);
});

test('a photo is uploaded after its palette is pushed', async () => {
  await markAllSynced();

  expect(await photoRepository.listPhotosToUpload()).toMatchObject([photo]);
});

test('the photo of a deleted palette is not uploaded', async () => {
  await paletteRepository.deletePalette(palette.id);
  await markAllSynced();

  expect(await photoRepository.listPhotosToUpload()).toEqual([]);
});
