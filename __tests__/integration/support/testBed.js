import { createDevice } from './device';
import { startDevServer } from './devServer';

/** Registers the hooks that run one dev server for a test file and stop each test's devices. */
export function setUpTestBed() {
  const devices = [];
  let server;

  const stopDevices = () => Promise.all(devices.splice(0).map((device) => device.stop()));

  beforeAll(async () => {
    server = await startDevServer();
  });
  afterEach(stopDevices);
  afterAll(() => server?.stop());

  return {
    getServer: () => server,
    stopDevices,
    /** Resolves to a new device, signed in and synced if `email` is given. */
    async addDevice(email) {
      const device = await createDevice(server);
      devices.push(device);
      if (email) await device.signIn(email);
      return device;
    }
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}
