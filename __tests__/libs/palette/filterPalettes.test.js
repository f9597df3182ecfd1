import { createPalette } from '../../../libs/palette/createPalette';
import { EMPTY_FILTERS, filterPalettes } from '../../../libs/palette/filterPalettes';
import { createDraft } from '../../support/drafts';

const PALETTES = [
  {
    name: 'Crème Brûlée',
    hexes: ['#F3E3C3', '#7B4B2A'],
    mood: 'warm',
    kind: 'curated',
    packId: 'warm'
  },
  { name: 'Tromsø Night', hexes: ['#1E3A5F', '#2F6FDE', '#FFFFFF'], mood: 'cool', kind: 'photo' },
  { name: 'Bee’s Knees', hexes: ['#F7D02C', '#111111'], mood: 'vibrant' },
  { name: 'Brick Facade', hexes: ['#DC2F2F', '#8E8E93', '#111111'], mood: 'warm' },
  { name: '日本の春', hexes: ['#F27BB2', '#3FA34D'], mood: 'cool' }
].map((fields) => createPalette(createDraft(fields)));

function findNames({ query, ...filters }) {
  return filterPalettes(PALETTES, { query, filters: { ...EMPTY_FILTERS, ...filters } }).map(
    (palette) => palette.name
  );
}

test.each([
  ['case', 'BRICK', 'Brick Facade'],
  ['accents in the name', 'creme brulee', 'Crème Brûlée'],
  ['accents in the query', 'bríck', 'Brick Facade'],
  ['letters without a decomposition', 'tromso', 'Tromsø Night'],
  ['surrounding spaces', '  night ', 'Tromsø Night'],
  ['word order', 'night tromso', 'Tromsø Night'],
  ['the kind of apostrophe', "bee's", 'Bee’s Knees'],
  ['the script', '春', '日本の春']
])('name search ignores %s', (_, query, expectedName) => {
  expect(findNames({ query })).toEqual([expectedName]);
});

test('regular expression syntax in a query is text', () => {
  expect(findNames({ query: '.*(' })).toEqual([]);
});

test.each([
  [{ mood: 'warm' }, ['Crème Brûlée', 'Brick Facade']],
  [{ kind: 'photo' }, ['Tromsø Night']],
  [{ colorCount: 3 }, ['Tromsø Night', 'Brick Facade']],
  [{ hueFamily: 'green' }, ['日本の春']],
  [{ packId: 'warm' }, ['Crème Brûlée']]
])('filters by %j', (filters, expectedNames) => {
  expect(findNames(filters)).toEqual(expectedNames);
});

test('filters combine with AND', () => {
  expect(findNames({ mood: 'warm', colorCount: 3 })).toEqual(['Brick Facade']);
});

test.each(['#1E3A60', '1e3a60', ' #236 ', 'rgb(30, 58, 96)'])(
  'the color query "%s" lists the nearest palette first',
  (query) => {
    expect(findNames({ query })[0]).toBe('Tromsø Night');
  }
);

test('a color query respects the filters', () => {
  expect(findNames({ query: '#1E3A5F', mood: 'vibrant' })).toEqual(['Bee’s Knees']);
});

test('three hex letters without "#" search names only', () => {
  expect(findNames({ query: 'bee' })).toEqual(['Bee’s Knees']);
});

test('a word that is also a hex lists its name matches first', () => {
  expect(findNames({ query: 'facade' })[0]).toBe('Brick Facade');
});
