import { createUniqueEmail } from '../support/devServerControls';
import { createFakeDatabase } from '../support/fakes/database';
import { createJpegBytes } from './support/device';
import { setUpTestBed } from './support/testBed';

const { addDevice } = setUpTestBed();
let email, phone;

async function listAccountNames(accountEmail) {
  const newDevice = await addDevice(accountEmail);
  return newDevice.listNames();
}

beforeEach(async () => {
  email = createUniqueEmail();
  phone = await addDevice();
  await phone.savePalette({ name: 'Before sign-in' });
});

test('signed out, the app calls no server', async () => {
  phone.getState().notifyLocalWrite();

  await phone.syncNow();

  expect(phone.proxy.requests).toEqual([]);
});

test('the first sign-in adds the local palettes to the account', async () => {
  await phone.signIn(email);

  expect(await listAccountNames(email)).toEqual(['Before sign-in']);
});

describe('signed in, with one pending palette', () => {
  let pendingPalette;

  beforeEach(async () => {
    await phone.signIn(email);
    pendingPalette = await phone.savePhotoPalette(createJpegBytes('pending'), { name: 'Pending' });
  });

  async function deleteAccountElsewhere() {
    const tablet = await addDevice(email);
    await tablet.getState().deleteAccount();
  }

  test('a change that was pending at sign-out syncs at the next sign-in', async () => {
    await phone.getState().signOut();

    await phone.signIn(email);

    expect(await listAccountNames(email)).toEqual(['Pending', 'Before sign-in']);
  });

  test('signing out offline removes the stored session', async () => {
    phone.proxy.isOffline = true;

    await phone.getState().signOut();

    expect(phone.services.secureStorage.values.size).toBe(0);
  });

  test('a 401 signs out and keeps every record', async () => {
    await deleteAccountElsewhere();

    await phone.syncNow();

    expect(phone.getState()).toMatchObject({ user: null, hasSessionExpired: true });
    expect(await phone.listNames()).toEqual(['Pending', 'Before sign-in']);
  });

  test('a late 401 does not sign out the session that replaced it', async () => {
    await deleteAccountElsewhere();
    const signInPromise = new Promise((resolve) => {
      phone.proxy.interceptResponse('/sync/push', () => phone.submitCode(email).then(resolve));
    });

    await Promise.all([phone.syncNow(), signInPromise]);
    await phone.syncNow();

    expect(phone.getState()).toMatchObject({ user: { email }, failureKind: null });
  });

  test('the same email under a new user id gets every record without a prompt', async () => {
    await deleteAccountElsewhere();
    await phone.syncNow();

    await phone.signIn(email);

    expect(await listAccountNames(email)).toEqual(['Pending', 'Before sign-in']);
  });

  test('deleting the account empties the server', async () => {
    await phone.getState().deleteAccount();

    expect(await listAccountNames(email)).toEqual([]);
  });

  test('deleting the account keeps the local records', async () => {
    await phone.getState().deleteAccount();

    expect(await phone.listNames()).toEqual(['Pending', 'Before sign-in']);
  });

  test('after deleting the account, a conflict counts every record as unsynced', async () => {
    await phone.getState().deleteAccount();

    expect(await phone.signIn(createUniqueEmail())).toMatchObject({ unsyncedCount: 2 });
  });

  test('a session that outlives a reinstall is discarded', async () => {
    phone.services.openDatabase = createFakeDatabase();
    phone.launchApp();

    await phone.syncNow();

    expect(phone.getState().user).toBeNull();
    expect(phone.services.secureStorage.values.size).toBe(0);
  });

  test('a session that was unreadable at launch is restored by the next trigger', async () => {
    jest.spyOn(phone.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    phone.launchApp();
    await phone.syncNow();

    await phone.syncNow();

    expect(phone.getState()).toMatchObject({ user: { email }, pendingChanges: 0 });
  });

  describe('then signing in with a different email', () => {
    let conflict, otherEmail;

    beforeEach(async () => {
      otherEmail = createUniqueEmail();
      await phone.getState().signOut();
      conflict = await phone.signIn(otherEmail);
    });

    test('the conflict names both accounts and counts the unsynced changes', () => {
      expect(conflict).toMatchObject({ previousEmail: email, email: otherEmail, unsyncedCount: 1 });
    });

    test('canceling stays signed out and sends no record', async () => {
      conflict.cancelSignIn();
      await phone.syncNow();

      expect(phone.getState().user).toBeNull();
      expect(await listAccountNames(otherEmail)).toEqual([]);
    });

    test('adding sends every record to the new account', async () => {
      await conflict.addRecords();
      await phone.syncNow();

      expect(await listAccountNames(otherEmail)).toEqual(['Pending', 'Before sign-in']);
    });

    test('an edit under the new account leaves the same id in the old account unchanged', async () => {
      await conflict.addRecords();
      const [, sharedPalette] = await phone.paletteRepository.listPalettes();

      await phone.savePalette({ ...sharedPalette, name: 'Edited' });
      await phone.syncNow();

      expect(await listAccountNames(email)).toEqual(['Before sign-in']);
    });

    test('removing empties the device', async () => {
      await conflict.removeRecords();
      await phone.syncNow();

      expect(await phone.listNames()).toEqual([]);
    });

    test('removing sends no record to the new account', async () => {
      await conflict.removeRecords();
      await phone.syncNow();

      expect(await listAccountNames(otherEmail)).toEqual([]);
    });

    test('removing deletes the photo files', async () => {
      const { localUri } = await phone.photoRepository.getPhoto(pendingPalette.photoId);

      await conflict.removeRecords();

      await expect(phone.services.photoFiles.readBytes(localUri)).rejects.toThrow();
    });
  });

  test("a palette that names another account's photo id does not receive the photo", async () => {
    await phone.syncNow();
    const otherDevice = await addDevice(createUniqueEmail());
    await otherDevice.savePalette({ kind: 'photo', photoId: pendingPalette.photoId });

    await otherDevice.syncNow();

    expect(await otherDevice.readPhotoBytes(pendingPalette.photoId)).toBeNull();
  });
});
