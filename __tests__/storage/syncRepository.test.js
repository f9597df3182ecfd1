import {
  buildPaletteRecord,
  createTestRepositories,
  START_TIME
} from '../support/createTestRepositories';

const CURSOR = '2027-01-09T10:00:00.123456Z';
const EARLIER_TIME = '2027-01-09T09:59:59.999Z';
const LATER_TIME = '2027-01-09T10:00:00.001Z';
const photo = { id: 'photo-1', width: 800, height: 600 };
const palette = buildPaletteRecord({ name: 'Local', photoId: photo.id });
const like = { paletteId: palette.id, likedAt: START_TIME, updatedAt: START_TIME, deleted: false };
let accountRepository, likeRepository, paletteRepository, photoRepository, syncRepository;

beforeEach(async () => {
  ({ accountRepository, likeRepository, paletteRepository, photoRepository, syncRepository } =
    createTestRepositories());
  await accountRepository.assignOwner({ id: 'user-1', email: 'ada@example.com' });
  await photoRepository.savePhoto({ ...photo, localUri: 'photos/photo-1.jpg' });
  await paletteRepository.savePalettes([palette]);
  await likeRepository.setLiked(palette.id, true);
});

function savePage(records) {
  return syncRepository.savePulledPage({
    palettes: [],
    likes: [],
    photos: [],
    cursor: CURSOR,
    ...records
  });
}

describe('pending records', () => {
  test("a batch omits the device's own fields", async () => {
    expect(await syncRepository.getPendingBatch(10)).toEqual({
      palettes: [palette],
      likes: [like],
      photos: [{ ...photo, updatedAt: START_TIME }]
    });
  });

  test('a palette with its photo counts as one change, and a like as another', async () => {
    expect(await syncRepository.countChanges()).toEqual({ pendingChanges: 2, rejectedChanges: 0 });
  });

  test('a pushed palette counts as a change until its photo is uploaded', async () => {
    await syncRepository.setSyncState(await syncRepository.getPendingBatch(10), 'synced');

    expect(await syncRepository.countChanges()).toMatchObject({ pendingChanges: 1 });
  });

  test('a record edited since its batch was read stays pending', async () => {
    const batch = await syncRepository.getPendingBatch(10);
    await paletteRepository.savePalettes([{ ...palette, name: 'Edited' }]);

    await syncRepository.setSyncState(batch, 'synced');

    expect(await syncRepository.getPendingBatch(10)).toMatchObject({
      palettes: [{ name: 'Edited' }],
      likes: [],
      photos: []
    });
  });
});

describe('savePulledPage', () => {
  test.each([
    [EARLIER_TIME, { name: 'Local', syncState: 'pending' }],
    [START_TIME, { name: 'Remote', syncState: 'synced' }],
    [LATER_TIME, { name: 'Remote', syncState: 'synced' }]
  ])('a pulled palette updated at %s leaves %j', async (updatedAt, expected) => {
    await savePage({ palettes: [{ ...palette, name: 'Remote', updatedAt }] });

    expect(await paletteRepository.listPalettes()).toMatchObject([expected]);
  });

  test.each([
    [EARLIER_TIME, 1],
    [START_TIME, 0],
    [LATER_TIME, 0]
  ])('a like removed at %s leaves %i likes', async (updatedAt, expectedCount) => {
    await savePage({ likes: [{ ...like, deleted: true, updatedAt }] });

    expect(await likeRepository.listLikedIds()).toHaveLength(expectedCount);
  });

  test('the echo of a push is not a change', async () => {
    await syncRepository.setSyncState(await syncRepository.getPendingBatch(10), 'synced');

    expect(await savePage({ palettes: [palette], likes: [like] })).toBe(0);
  });

  test('takes remoteKey from an older photo record and keeps the local file', async () => {
    await savePage({ photos: [{ ...photo, remoteKey: 'key', updatedAt: EARLIER_TIME }] });

    expect(await photoRepository.getPhoto(photo.id)).toMatchObject({
      remoteKey: 'key',
      uploadState: 'uploaded',
      localUri: 'photos/photo-1.jpg'
    });
  });

  test('stores the cursor unparsed', async () => {
    await savePage({});

    expect(await accountRepository.getAccount()).toMatchObject({ lastSyncAt: CURSOR });
  });

  test('keeps the previous cursor when a record cannot be written', async () => {
    await expect(savePage({ palettes: [buildPaletteRecord({ name: null })] })).rejects.toThrow(
      'NOT NULL'
    );
    expect(await accountRepository.getAccount()).toMatchObject({ lastSyncAt: null });
  });
});
