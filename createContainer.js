import { i18n } from './i18n';
import { listScopePalettes } from './libs/palette/scopes';
import { createExporter } from './operations/exporter';
import { createImporter } from './operations/importer';
import { createPhotos } from './operations/photos';
import { startSearchPublisher } from './operations/searchPublisher';
import { startSyncTriggers } from './operations/sync/startSyncTriggers';
import { startWidgetPublisher } from './operations/widgetPublisher';
import { createRepositories } from './storage/createRepositories';
import { createDatabase } from './storage/database';
import { createBrowseStore } from './stores/browseStore';
import { createCanvasStore } from './stores/canvasStore';
import { createLinkStore } from './stores/linkStore';
import { createPaletteStore } from './stores/paletteStore';
import { createRegistryStore } from './stores/registryStore';
import { createSettingsStore } from './stores/settingsStore';
import { createSyncStore } from './stores/syncStore';

/** Wires the repositories, stores and operations from the `services` of an entry point. */
export function createContainer(services) {
  const repositories = createRepositories({ database: createDatabase(services.openDatabase) });
  const photos = createPhotos({ services, photoRepository: repositories.photoRepository });
  const settingsStore = createSettingsStore();
  const paletteStore = createPaletteStore({
    ...repositories,
    onLocalWrite: () => syncStore.getState().notifyLocalWrite()
  });
  const syncStore = createSyncStore({
    services,
    repositories,
    onRemoteChange: () => paletteStore.getState().load()
  });
  const canvasStore = createCanvasStore({ paletteStore, settingsStore, listDefaultPalettes });

  function listDefaultPalettes() {
    const { visiblePackIds } = settingsStore.getState();
    return listScopePalettes('all', { ...paletteStore.getState(), visiblePackIds });
  }

  return {
    services,
    settingsStore,
    paletteStore,
    syncStore,
    browseStore: createBrowseStore(),
    canvasStore,
    linkStore: createLinkStore(services),
    openDraftStore: createRegistryStore(),
    openSheetStore: createRegistryStore(),
    photos,
    exporter: createExporter({ services }),
    importer: createImporter({ services }),
    listDefaultPalettes,

    /** Reads the stored data, and puts the first palette on the canvas. */
    async load() {
      await Promise.all([settingsStore.getState().load(), paletteStore.getState().load()]);
      canvasStore.getState().selectPalette(null);
    },

    /** Starts the work that follows `load`, and returns a function that stops it. */
    start() {
      const dependencies = { services, paletteStore, settingsStore, translate: i18n.t };
      const stopFunctions = [
        startSyncTriggers(syncStore.getState()),
        startWidgetPublisher(dependencies),
        startSearchPublisher(dependencies)
      ];
      // A failure leaves the files in place, and the next launch deletes them.
      photos.deleteUnreferencedFiles().catch(console.warn);
      return () => stopFunctions.forEach((stop) => stop());
    }
  };
}
