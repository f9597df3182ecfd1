import { randomUUID } from 'node:crypto';
import { buildPaletteRecord } from '../support/createTestRepositories';
import { createUniqueEmail } from '../support/devServerControls';
import { setUpTestBed, syncInOrder } from './support/testBed';

const MINUTE_MS = 60_000;
const INVALID_NAME = 'x'.repeat(61);
const { addDevice } = setUpTestBed();
let phone, tablet;

beforeEach(async () => {
  const email = createUniqueEmail();
  phone = await addDevice(email);
  tablet = await addDevice(email);
});

async function createSharedPalette() {
  const palette = await phone.savePalette({ name: 'Original' });
  await syncInOrder(phone, tablet);
  return palette;
}

function saveManyPalettes(count) {
  return phone.paletteRepository.savePalettes(
    Array.from({ length: count }, () => buildPaletteRecord())
  );
}

test('a palette reaches the other device with every field', async () => {
  const palette = await phone.savePalette({
    name: '日本の春 🌸 "quoted"',
    harmony: 'triadic',
    baseColor: '#FF0000',
    samplePoints: [
      { x: 1 / 3, y: 0 },
      { x: 1, y: 0.25 }
    ]
  });

  await syncInOrder(phone, tablet);

  expect(await tablet.paletteRepository.listPalettes()).toEqual([
    { ...palette, syncState: 'synced' }
  ]);
});

test('the like of a bundled palette reaches the other device', async () => {
  const paletteId = randomUUID();
  await phone.likeRepository.setLiked(paletteId, true);

  await syncInOrder(phone, tablet);

  expect(await tablet.likeRepository.listLikedIds()).toEqual([paletteId]);
});

test('a deletion reaches the other device', async () => {
  const { id } = await createSharedPalette();
  await phone.paletteRepository.deletePalette(id);

  await syncInOrder(phone, tablet);

  expect(await tablet.listNames()).toEqual([]);
});

test('more records than one page holds arrive in the same order', async () => {
  await saveManyPalettes(1201);

  await syncInOrder(phone, tablet);

  expect(await tablet.paletteRepository.listPalettes()).toEqual(
    await phone.paletteRepository.listPalettes()
  );
});

test('only the receiving device reports a remote change', async () => {
  await createSharedPalette();

  expect(phone.onRemoteChange).not.toHaveBeenCalled();
  expect(tablet.onRemoteChange).toHaveBeenCalledTimes(1);
});

test('a pull that fails after its first page reports that page', async () => {
  await saveManyPalettes(501);
  tablet.proxy.interceptResponse('/sync/pull', () => {
    tablet.proxy.isOffline = true;
  });

  await syncInOrder(phone, tablet);

  expect(tablet.getState().failureKind).toBe('offline');
  expect(tablet.onRemoteChange).toHaveBeenCalledTimes(1);
});

test('an offline edit that is pushed late reaches a device that synced in between', async () => {
  await phone.savePalette({ name: 'Written at 10:00' });
  tablet.now += 5 * MINUTE_MS;
  await tablet.savePalette({ name: 'Written at 10:05' });
  await tablet.syncNow();

  await syncInOrder(phone, tablet);

  expect(await tablet.listNames()).toEqual(['Written at 10:05', 'Written at 10:00']);
});

test('an edit during a push is pushed too', async () => {
  const palette = await phone.savePalette({ name: 'Sent' });
  phone.proxy.interceptResponse('/sync/push', () =>
    phone.savePalette({ ...palette, name: 'Edited' })
  );

  await syncInOrder(phone, tablet);

  expect(await tablet.listNames()).toEqual(['Edited']);
});

describe('conflicts', () => {
  test('the later edit wins even when it is pushed first', async () => {
    const palette = await createSharedPalette();
    phone.now += 2 * MINUTE_MS;
    tablet.now += MINUTE_MS;
    await phone.savePalette({ ...palette, name: 'Later' });
    await tablet.savePalette({ ...palette, name: 'Earlier' });

    await syncInOrder(phone, tablet, phone);

    expect([await phone.listNames(), await tablet.listNames()]).toEqual([['Later'], ['Later']]);
  });

  test('on a tie, both devices keep the edit that was pushed first', async () => {
    const palette = await createSharedPalette();
    await phone.savePalette({ ...palette, name: 'First' });
    await tablet.savePalette({ ...palette, name: 'Second' });

    await syncInOrder(phone, tablet, phone);

    expect([await phone.listNames(), await tablet.listNames()]).toEqual([['First'], ['First']]);
  });

  test('an edit on a device with a slow clock beats the version it replaces', async () => {
    const palette = await createSharedPalette();
    tablet.now -= 60 * MINUTE_MS;
    await tablet.savePalette({ ...palette, name: 'Edited' });

    await syncInOrder(tablet, phone);

    expect(await phone.listNames()).toEqual(['Edited']);
  });
});

describe('failures', () => {
  test('a record stays pending when the response to its push is lost', async () => {
    await phone.savePalette();
    phone.proxy.dropResponse('/sync/push');

    await phone.syncNow();

    expect(phone.getState()).toMatchObject({ failureKind: 'offline', pendingChanges: 1 });
  });

  test('a pending record is pushed after a restart', async () => {
    await phone.savePalette({ name: 'Before restart' });
    phone.launchApp();

    await syncInOrder(phone, tablet);

    expect(await tablet.listNames()).toEqual(['Before restart']);
  });

  test('a rejected record does not hold back the others', async () => {
    for (const name of ['First', INVALID_NAME, 'Third']) await phone.savePalette({ name });

    await syncInOrder(phone, tablet);

    expect(await tablet.listNames()).toEqual(['Third', 'First']);
  });

  test('a rejected record stays on its device', async () => {
    await phone.savePalette({ name: INVALID_NAME });

    await phone.syncNow();

    expect(await phone.paletteRepository.listPalettes()).toMatchObject([{ syncState: 'error' }]);
    expect(phone.getState()).toMatchObject({ pendingChanges: 0, rejectedChanges: 1 });
  });

  test('a rejected record syncs after its next edit', async () => {
    const palette = await phone.savePalette({ name: INVALID_NAME });
    await phone.syncNow();
    await phone.savePalette({ ...palette, name: 'Corrected' });

    await syncInOrder(phone, tablet);

    expect(await tablet.listNames()).toEqual(['Corrected']);
  });
});
