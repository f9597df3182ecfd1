import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { STARTER_PACK_IDS } from '../libs/palette/catalog';
import { createId } from '../operations/createId';

const KEY_PREFIX = 'settings.';

const DEFAULT_SETTINGS = {
  defaultLayout: 'stripes',
  pdfPageSize: 'letter',
  visiblePackIds: STARTER_PACK_IDS,
  viewedPackIds: STARTER_PACK_IDS,
  hasSeenGestureHint: false,
  widgetDefaults: { sourceId: STARTER_PACK_IDS[0], layout: 'stripes', size: 'medium' },
  installId: null
};

async function readStoredSettings() {
  const keys = Object.keys(DEFAULT_SETTINGS).map((name) => KEY_PREFIX + name);
  const entries = await AsyncStorage.multiGet(keys);
  return Object.fromEntries(
    entries
      .filter(([, json]) => json !== null)
      .map(([key, json]) => [key.slice(KEY_PREFIX.length), JSON.parse(json)])
  );
}

/** Each setting has its own AsyncStorage key, so concurrent updates cannot overwrite each other. */
export function createSettingsStore() {
  return createStore((set, get) => ({
    ...DEFAULT_SETTINGS,

    async load() {
      set(await readStoredSettings());
      if (!get().installId) await get().updateSettings({ installId: createId() });
    },

    async updateSettings(changes) {
      await AsyncStorage.multiSet(
        Object.entries(changes).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)])
      );
      set(changes);
    }
  }));
}
