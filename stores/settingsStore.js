import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_LAYOUT } from '../constants/palette';
import { STARTER_PACK_IDS } from '../libs/palette/catalog';
import { createTaskQueue } from '../libs/taskQueue';
import { createId } from '../operations/createId';

const KEY_PREFIX = 'settings.';

const DEFAULT_SETTINGS = {
  defaultLayout: DEFAULT_LAYOUT,
  pdfPageSize: 'letter',
  visiblePackIds: STARTER_PACK_IDS,
  viewedPackIds: STARTER_PACK_IDS,
  hasSeenGestureHint: false,
  widgetDefaults: { sourceId: STARTER_PACK_IDS[0], layout: DEFAULT_LAYOUT, size: 'medium' },
  installId: null
};

/** Returns null for an absent or corrupt value, so that one setting cannot prevent start-up. */
function parseSetting(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

async function readSettings() {
  const keys = Object.keys(DEFAULT_SETTINGS).map((name) => KEY_PREFIX + name);
  const jsonByKey = Object.fromEntries(await AsyncStorage.multiGet(keys));
  return Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => [
      name,
      parseSetting(jsonByKey[KEY_PREFIX + name]) ?? defaultValue
    ])
  );
}

function writeSettings(changes) {
  return AsyncStorage.multiSet(
    Object.entries(changes).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)])
  );
}

export function createSettingsStore() {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => ({
    ...DEFAULT_SETTINGS,

    async load() {
      set(await readSettings());
      if (!get().installId) await get().updateSettings({ installId: createId() });
    },

    /** `update` is the changes, or a function of the settings after every earlier update. */
    updateSettings(update) {
      return enqueueTask(async () => {
        const changes = typeof update === 'function' ? update(get()) : update;
        await writeSettings(changes);
        set(changes);
      });
    }
  }));
}
