import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSettingsStore } from '../../stores/settingsStore';

async function loadStore() {
  const store = createSettingsStore();
  await store.getState().load();
  return store;
}

test('overlapping updates of one setting both apply', async () => {
  const store = await loadStore();
  const hidePack = (packId) =>
    store.getState().updateSettings(({ visiblePackIds }) => ({
      visiblePackIds: visiblePackIds.filter((id) => id !== packId)
    }));

  await Promise.all([hidePack('warm'), hidePack('cool')]);

  expect(store.getState().visiblePackIds).toEqual(['vibrant', 'dark', 'neutral']);
});

test('a corrupt setting gets its default', async () => {
  await AsyncStorage.setItem('settings.defaultLayout', '{');

  const store = await loadStore();

  expect(store.getState().defaultLayout).toBe('stripes');
});

test('a failed write changes nothing', async () => {
  const store = await loadStore();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));

  const update = store.getState().updateSettings({ pdfPageSize: 'a4' });

  await expect(update).rejects.toThrow('disk is full');
  expect(store.getState().pdfPageSize).toBe('letter');
});

test('the install id is the same at every launch', async () => {
  const { installId } = (await loadStore()).getState();

  const store = await loadStore();

  expect(installId).toEqual(expect.any(String));
  expect(store.getState().installId).toBe(installId);
});
