import { randomUUID } from 'node:crypto';
import { createRepositories } from '../../../storage/createRepositories';
import { createDatabase } from '../../../storage/database';
import { createSyncStore } from '../../../stores/syncStore';
import { buildPaletteRecord, START_TIME } from '../../support/createTestRepositories';
import { createFakeDatabase } from '../../support/fakes/database';
import { createFakePhotoFiles } from '../../support/fakes/photoFiles';
import { createFakeSecureStorage } from '../../support/fakes/secureStorage';
import { startProxy } from './proxy';

/** Bytes with JPEG's start and end markers, which differ for each `text`. */
export function createJpegBytes(text) {
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(text), 0xff, 0xd9]);
}

/** The app's real storage and sync code, with its own database, clock and connection. */
export async function createDevice(server) {
  const proxy = await startProxy(server.url);
  const services = {
    apiUrl: proxy.url,
    openDatabase: createFakeDatabase(),
    photoFiles: createFakePhotoFiles(),
    secureStorage: createFakeSecureStorage()
  };

  const device = {
    proxy,
    services,
    now: Date.parse(START_TIME),
    onRemoteChange: jest.fn(),
    getState: () => device.store.getState(),
    syncNow: () => device.getState().syncNow(),

    /** Starts the app, or restarts it. Only what `services` hold survives. */
    launchApp() {
      device.store?.getState().cancelSync();
      const database = createDatabase(services.openDatabase);
      const repositories = createRepositories({ database, getNow: () => device.now });
      const store = createSyncStore({
        services,
        repositories,
        onRemoteChange: device.onRemoteChange
      });
      Object.assign(device, { database, store, ...repositories });
    },

    /** Resolves after the first sync, to the owner conflict or null. */
    async signIn(email) {
      const conflict = await device.submitCode(email);
      await device.syncNow();
      return conflict;
    },

    async submitCode(email) {
      await server.resetRateLimits();
      await device.getState().requestCode(email);
      return device.getState().signIn(email, await server.readCode(email));
    },

    async savePalette(fields) {
      const [palette] = await device.paletteRepository.savePalettes([buildPaletteRecord(fields)]);
      return palette;
    },

    async savePhotoPalette(bytes, fields) {
      const photoId = randomUUID();
      const localUri = await services.photoFiles.writeBytes(photoId, bytes);
      await device.photoRepository.savePhoto({ id: photoId, localUri, width: 800, height: 600 });
      return device.savePalette({ kind: 'photo', photoId, ...fields });
    },

    async readPhotoBytes(photoId) {
      const photo = await device.photoRepository.getPhoto(photoId);
      return photo?.localUri ? services.photoFiles.readBytes(photo.localUri) : null;
    },

    async listNames() {
      return (await device.paletteRepository.listPalettes()).map(({ name }) => name);
    },

    async stop() {
      await device.getState().cancelSync();
      proxy.stop();
    }
  };
  device.launchApp();
  return device;
}
