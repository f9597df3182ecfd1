import {
  findUnusedName,
  getNameError,
  normalizeName,
  truncateName
} from '../../../libs/palette/names';

test.each([
  ['  Fig \n and\tHoney ', 'Fig and Honey'],
  ['Fig\u0000Honey', 'Fig Honey'],
  ['Fig\uD83C', 'Fig'],
  ['Spring 🌸', 'Spring 🌸']
])('normalizeName(%j) is %j', (text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

test.each([
  ['white space', '   ', 'empty'],
  ['61 characters', 'a'.repeat(61), 'tooLong'],
  ['60 emoji', '🌸'.repeat(60), null]
])('getNameError of %s', (_, text, expected) => {
  expect(getNameError(text)).toBe(expected);
});

test('truncateName keeps the suffix and splits no surrogate pair', () => {
  expect(truncateName('🌸'.repeat(70), ' 2')).toBe(`${'🌸'.repeat(58)} 2`);
});

test('findUnusedName returns the lowest free number', () => {
  const palettes = [{ name: 'Untitled 1' }, { name: 'Untitled 3' }];

  expect(findUnusedName(palettes, (number) => `Untitled ${number}`)).toBe('Untitled 2');
});
