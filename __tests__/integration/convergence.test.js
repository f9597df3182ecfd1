import * as fc from 'fast-check';
import { createUniqueEmail } from '../support/devServerControls';
import { ACCOUNT_COMMANDS, SYNC_COMMANDS, WRITE_COMMANDS } from './support/syncCommands';
import { createSyncModel, listVersions } from './support/syncModel';
import { setUpTestBed, syncInOrder } from './support/testBed';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const TIMEOUT_MS = RUN_COUNT * 30_000;
const COMMANDS = { ...WRITE_COMMANDS, ...SYNC_COMMANDS, ...ACCOUNT_COMMANDS };
const { addDevice, stopDevices } = setUpTestBed();

const stepArbitrary = fc.record({
  command: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...Object.keys(WRITE_COMMANDS)) },
    { weight: 3, arbitrary: fc.constant('editPalette') },
    { weight: 6, arbitrary: fc.constantFrom(...Object.keys(SYNC_COMMANDS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACCOUNT_COMMANDS)) }
  ),
  deviceIndex: fc.nat(2),
  emailIndex: fc.constantFrom(0, 0, 1),
  number: fc.nat(59)
});

async function takeSnapshot(device) {
  const palettes = await device.paletteRepository.listPalettes();
  return {
    palettes,
    likedIds: await device.likeRepository.listLikedIds(),
    photos: await Promise.all(palettes.map(({ photoId }) => device.readPhotoBytes(photoId))),
    versions: await listVersions(device),
    pendingChanges: device.getState().pendingChanges
  };
}

/** Signs each device in to the account that owns its database, and syncs until all are current. */
async function reconnectDevices(devices, model, defaultEmail) {
  for (const device of devices) {
    const { email } = await device.accountRepository.getAccount();
    await COMMANDS.signInAndAdd({ device, model, email: email ?? defaultEmail });
  }
  // A device learns in one round that it must upload a photo; the others download it in the next.
  await syncInOrder(...devices, ...devices);
}

async function checkSteps(steps) {
  const emails = [createUniqueEmail(), createUniqueEmail()];
  const devices = [await addDevice(emails[0]), await addDevice(emails[0]), await addDevice()];
  const model = createSyncModel(devices, emails);

  for (const [index, { command, deviceIndex, emailIndex, number }] of steps.entries()) {
    const [device, email, name] = [devices[deviceIndex], emails[emailIndex], `Step ${index}`];
    await COMMANDS[command]({ device, devices, model, email, name, number });
  }
  await reconnectDevices(devices, model, emails[0]);

  for (const email of emails) {
    const expected = await takeSnapshot(await addDevice(email));
    expect(model.findLostWrites(email, expected.versions)).toEqual([]);
    expect(model.findForeignVersions(email, expected.versions)).toEqual([]);
    for (const device of devices.filter(({ getState }) => getState().user.email === email)) {
      expect(await takeSnapshot(device)).toEqual(expected);
    }
  }
}

test(
  'three devices converge, lose no confirmed write and share none without consent',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 160, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, checkSteps).afterEach(stopDevices);

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
  },
  TIMEOUT_MS
);
