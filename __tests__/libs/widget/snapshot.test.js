import { i18n } from '../../../i18n';
import { PACKS } from '../../../libs/palette/catalog';
import { createSnapshotBuilder } from '../../../libs/widget/snapshot';
import { createDraft } from '../../support/drafts';
import { createPaletteState, createUserPalettes } from '../../support/paletteState';

function buildSnapshot({ userPalettes, likedIds, installId = 'first-install' } = {}) {
  const build = createSnapshotBuilder({ installId, translate: i18n.t });
  return build(createPaletteState(userPalettes, likedIds), { sourceId: 'liked', layout: 'grid' });
}

const getPalettes = (snapshot, sourceId) =>
  snapshot.sources.find(({ id }) => id === sourceId).palettes;
const listIds = (palettes) => palettes.map(({ id }) => id);

test('has its version and the defaults for a new widget', () => {
  expect(buildSnapshot()).toMatchObject({
    version: 1,
    defaults: { sourceId: 'liked', layout: 'grid' }
  });
});

test('offers Liked, Mine and every pack', () => {
  const names = buildSnapshot().sources.map(({ name }) => name);
  expect(names).toEqual(['Liked', 'Mine', ...PACKS.map(({ name }) => name)]);
});

test('offers the four layouts', () => {
  const names = buildSnapshot().layouts.map(({ name }) => name);
  expect(names).toEqual(['Stripes', 'Grid', 'Circles', 'Bars']);
});

test('gives each color a label color', () => {
  const userPalettes = [createDraft({ id: 'a', name: 'Signal', hexes: ['#1E3A5F', '#00DA00'] })];
  expect(getPalettes(buildSnapshot({ userPalettes }), 'mine')).toEqual([
    {
      id: 'a',
      rank: expect.any(Number),
      name: 'Signal',
      colors: ['#1E3A5F', '#00DA00'],
      labelColors: ['#FFFFFF', '#000000']
    }
  ]);
});

test('Liked holds the liked palettes that exist', () => {
  const curatedId = PACKS[0].palettes[0].id;
  const snapshot = buildSnapshot({
    userPalettes: createUserPalettes(2),
    likedIds: [curatedId, 'user-1', 'unknown']
  });
  expect(new Set(listIds(getPalettes(snapshot, 'liked')))).toEqual(new Set([curatedId, 'user-1']));
});

test('a source keeps its 500 newest palettes', () => {
  const userPalettes = createUserPalettes(600);
  const ids = listIds(getPalettes(buildSnapshot({ userPalettes }), 'mine'));
  expect(ids.sort()).toEqual(listIds(userPalettes.slice(0, 500)).sort());
});

test('a source is in ascending rank', () => {
  const ranks = getPalettes(buildSnapshot(), PACKS[0].id).map(({ rank }) => rank);
  expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
});

test('two installs order a source differently', () => {
  const firstIds = listIds(getPalettes(buildSnapshot(), PACKS[0].id));
  const secondIds = listIds(getPalettes(buildSnapshot({ installId: 'second' }), PACKS[0].id));
  expect(secondIds).not.toEqual(firstIds);
});

test('adding a palette keeps the order of the others', () => {
  const listMine = (count) =>
    listIds(getPalettes(buildSnapshot({ userPalettes: createUserPalettes(count) }), 'mine'));
  expect(listMine(21).filter((id) => id !== 'user-20')).toEqual(listMine(20));
});

test.each(['small', 'medium', 'large'])(
  '%s has shapes for 2 to 10 colors in each layout',
  (size) => {
    const shapeCounts = Object.values(buildSnapshot().sizes[size].shapes).map(
      (shapesByColorCount) => Object.values(shapesByColorCount).map((shapes) => shapes.length)
    );
    expect(shapeCounts).toEqual(Array(4).fill([2, 3, 4, 5, 6, 7, 8, 9, 10]));
  }
);
