import { createUniqueEmail } from '../support/devServerControls';
import { createJpegBytes } from './support/device';
import { setUpTestBed, syncInOrder } from './support/testBed';

const bytes = createJpegBytes('harbor');
const { addDevice } = setUpTestBed();
let email, palette, phone, tablet;

beforeEach(async () => {
  email = createUniqueEmail();
  phone = await addDevice(email);
  tablet = await addDevice(email);
  palette = await phone.savePhotoPalette(bytes);
});

test('a photo reaches the other device byte for byte', async () => {
  await syncInOrder(phone, tablet);

  expect(await tablet.readPhotoBytes(palette.photoId)).toEqual(bytes);
});

test('a photo is uploaded once, after its palette', async () => {
  await syncInOrder(phone, phone);

  expect(phone.proxy.requests.filter((request) => /push|photos/.test(request))).toEqual([
    'POST /sync/push',
    `PUT /photos/${palette.photoId}`
  ]);
});

describe('when the connection is lost before the upload', () => {
  beforeEach(async () => {
    phone.proxy.interceptResponse('/sync/pull', () => {
      phone.proxy.isOffline = true;
    });
    await syncInOrder(phone, tablet);
  });

  test('the photo is failed and counts as a waiting change', async () => {
    expect(await phone.photoRepository.getPhoto(palette.photoId)).toMatchObject({
      uploadState: 'failed'
    });
    expect(phone.getState().pendingChanges).toBe(1);
  });

  test('a device that already has the palette gets the photo after the retry', async () => {
    phone.proxy.clearFaults();

    await syncInOrder(phone, tablet);

    expect(await tablet.readPhotoBytes(palette.photoId)).toEqual(bytes);
  });
});

test('undoing a synced deletion uploads the erased photo again', async () => {
  await phone.syncNow();
  const deletion = await phone.paletteRepository.deletePalette(palette.id);
  await phone.syncNow();
  await phone.paletteRepository.restorePalette(palette.id, deletion);

  await syncInOrder(phone, tablet);

  expect(await tablet.readPhotoBytes(palette.photoId)).toEqual(bytes);
});

test('a photo that is erased between the pull and the download is not an error', async () => {
  tablet.proxy.interceptResponse('/sync/pull', async () => {
    await phone.paletteRepository.deletePalette(palette.id);
    await phone.syncNow();
  });

  await syncInOrder(phone, tablet);

  expect(tablet.proxy.requests).toContain(`GET /photos/${palette.photoId}`);
  expect(tablet.getState().failureKind).toBeNull();
});

test('a corrupt file is reported', async () => {
  await phone.services.photoFiles.writeBytes(palette.photoId, Uint8Array.of(1, 2, 3));

  await phone.syncNow();

  expect(phone.getState().failureKind).toBe('invalidPhoto');
});

test('a corrupt file does not hold back the next photo', async () => {
  await phone.services.photoFiles.writeBytes(palette.photoId, Uint8Array.of(1, 2, 3));
  const { photoId } = await phone.savePhotoPalette(bytes);

  await syncInOrder(phone, tablet);

  expect(await tablet.readPhotoBytes(photoId)).toEqual(bytes);
});

test('a missing file leaves no error and no waiting change', async () => {
  const { localUri } = await phone.photoRepository.getPhoto(palette.photoId);
  await phone.services.photoFiles.deleteFile(localUri);

  await phone.syncNow();

  expect(phone.getState()).toMatchObject({ failureKind: null, pendingChanges: 0 });
});

test('a photo is uploaded again to an account that was deleted and created again', async () => {
  await syncInOrder(phone, phone);
  await phone.getState().deleteAccount();

  await phone.signIn(email);

  const newDevice = await addDevice(email);
  expect(await newDevice.readPhotoBytes(palette.photoId)).toEqual(bytes);
});
