import { createStore } from 'zustand/vanilla';
import { PACKS } from '../../libs/palette/catalog';
import { startSearchPublisher } from '../../operations/searchPublisher';
import { createFakeSearchIndex } from '../support/fakes/searchIndex';
import { createPaletteState, createUserPalettes } from '../support/paletteState';

const [FIRST, SECOND, THIRD] = createUserPalettes(3);
const [PACK] = PACKS;

async function startPublishing({
  userPalettes = [FIRST, SECOND],
  visiblePackIds = [],
  searchIndex = createFakeSearchIndex()
} = {}) {
  const paletteStore = createStore(() => createPaletteState(userPalettes));
  const settingsStore = createStore(() => ({ visiblePackIds }));
  startSearchPublisher({ services: { searchIndex }, paletteStore, settingsStore });
  await jest.runAllTimersAsync();
  return { searchIndex, paletteStore, settingsStore };
}

function updateStore(store, state) {
  store.setState(state);
  return jest.runAllTimersAsync();
}

const listTitles = (searchIndex) => searchIndex.listItems().map(({ title }) => title);

test('indexes the link, name and colors of a palette', async () => {
  const { searchIndex } = await startPublishing({ userPalettes: [FIRST] });
  expect(searchIndex.listItems()).toEqual([
    { url: 'fandeck://palette/user-0', title: 'Palette 0', subtitle: '#10243E #1E4D6B #2A8C8C' }
  ]);
});

test('indexes a large library in batches', async () => {
  const { searchIndex } = await startPublishing({ userPalettes: createUserPalettes(600) });
  expect(searchIndex.putItems.mock.calls.map(([items]) => items.length)).toEqual([250, 250, 100]);
});

test.each([
  ['a save', [FIRST, SECOND, THIRD], ['Palette 0', 'Palette 1', 'Palette 2']],
  ['a rename', [FIRST, { ...SECOND, name: 'Harbor' }], ['Palette 0', 'Harbor']],
  ['a deletion', [SECOND], ['Palette 1']],
  ['a sync that adds and deletes', [{ ...SECOND }, THIRD], ['Palette 1', 'Palette 2']]
])('follows %s', async (_, userPalettes, expectedTitles) => {
  const { searchIndex, paletteStore } = await startPublishing();
  await updateStore(paletteStore, createPaletteState(userPalettes));
  expect(listTitles(searchIndex)).toEqual(expectedTitles);
});

test('sends only the palette that changed when all are reloaded', async () => {
  const { searchIndex, paletteStore } = await startPublishing();
  await updateStore(
    paletteStore,
    createPaletteState([{ ...FIRST }, { ...SECOND, name: 'Harbor' }])
  );
  expect(searchIndex.putItems).toHaveBeenLastCalledWith([
    expect.objectContaining({ title: 'Harbor' })
  ]);
});

test('adds a pack when it is shown', async () => {
  const { searchIndex, settingsStore } = await startPublishing({ userPalettes: [] });
  await updateStore(settingsStore, { visiblePackIds: [PACK.id] });
  expect(listTitles(searchIndex)).toEqual(PACK.palettes.map(({ name }) => name));
});

test('keeps only the liked palettes of a hidden pack', async () => {
  const { searchIndex, paletteStore, settingsStore } = await startPublishing({
    visiblePackIds: [PACK.id]
  });
  await updateStore(paletteStore, createPaletteState([], [PACK.palettes[3].id]));
  await updateStore(settingsStore, { visiblePackIds: [] });
  expect(listTitles(searchIndex)).toEqual([PACK.palettes[3].name]);
});

test('a launch with unchanged palettes sends nothing', async () => {
  const { searchIndex } = await startPublishing();
  searchIndex.putItems.mockClear();
  await startPublishing({ searchIndex });
  expect(searchIndex.putItems).not.toHaveBeenCalled();
});

test('a launch after a background sync rebuilds the index', async () => {
  const { searchIndex } = await startPublishing();
  await startPublishing({ searchIndex, userPalettes: [SECOND, THIRD] });
  expect(listTitles(searchIndex)).toEqual(['Palette 1', 'Palette 2']);
});

test('the change after a failed update repairs the index', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { searchIndex, paletteStore } = await startPublishing({ userPalettes: [] });
  searchIndex.putItems.mockRejectedValueOnce(new Error('Index unavailable'));
  await updateStore(paletteStore, createPaletteState([FIRST]));

  await updateStore(paletteStore, createPaletteState([FIRST, SECOND]));

  expect(listTitles(searchIndex)).toEqual(['Palette 0', 'Palette 1']);
});
