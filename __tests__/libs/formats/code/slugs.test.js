import COLOR_NAMES from '../../../../constants/colorNames.json';
import { createPaletteSlug, listSluggedColors } from '../../../../libs/formats/code/slugs';
import { createPaletteWithNames } from '../../../support/exportPalettes';

function listSlugs(palette) {
  return listSluggedColors(palette).map((color) => color.slug);
}

test.each([
  ['Harbor at Dusk', 'harbor-at-dusk'],
  ['Red/Blue', 'red-blue'],
  ['Crème Brûlée', 'creme-brulee'],
  ['Robin’s Egg', 'robins-egg'],
  ['$value.{x}', 'value-x'],
  ['日本の春', 'palette']
])('the slug of the palette %j is %j', (name, expected) => {
  expect(createPaletteSlug({ name })).toBe(expected);
});

test('numbers different names that have the same slug', () => {
  const palette = createPaletteWithNames('Reds', ['Red!', 'red?', 'Red 2']);
  expect(listSlugs(palette)).toEqual(['red', 'red-3', 'red-2']);
});

test('uses the dictionary name for a name without Latin letters', () => {
  expect(listSlugs(createPaletteWithNames('Inks', ['墨', '🖤']))).toEqual(['black', 'black-2']);
});

test('every dictionary name has a slug', () => {
  const slugs = COLOR_NAMES.flatMap(([hex]) => listSlugs({ colors: [{ hex, name: null }] }));
  expect(slugs).not.toContain('');
});
