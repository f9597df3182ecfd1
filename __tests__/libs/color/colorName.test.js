import { differenceEuclidean, nearest, oklab } from 'culori';
import * as fc from 'fast-check';
import COLOR_NAMES from '../../../constants/colorNames.json';
import { getColorName } from '../../../libs/color/colorName';
import { convertRgbToHex } from '../../../libs/color/hex';

test('returns the name that a color already has', () => {
  expect(getColorName({ hex: '#FF0000', name: 'Brand Primary' })).toBe('Brand Primary');
});

test.each([null, undefined, ''])('looks up a color whose name is %p', (name) => {
  expect(getColorName({ hex: '#FF0000', name })).toBe('Red');
});

test.each([
  ['#000000', 'Black'],
  ['#FFFFFF', 'White'],
  ['#0000FF', 'Blue'],
  ['#0001FE', 'Blue']
])('names %s %s', (hex, expected) => {
  expect(getColorName({ hex })).toBe(expected);
});

test('returns the listed name for every listed hex', () => {
  expect(COLOR_NAMES.filter(([hex, name]) => getColorName({ hex }) !== name)).toEqual([]);
});

test("agrees with culori's exhaustive search in OKLab", () => {
  const entries = COLOR_NAMES.map(([hex, name]) => ({ name, color: oklab(hex) }));
  const findNearest = nearest(entries, differenceEuclidean('oklab'), (entry) => entry.color);
  const channel = fc.integer({ min: 0, max: 255 });
  const hexes = fc.record({ r: channel, g: channel, b: channel }).map(convertRgbToHex);

  fc.assert(
    fc.property(hexes, (hex) => {
      expect(getColorName({ hex })).toBe(findNearest(oklab(hex))[0].name);
    }),
    { seed: 1, numRuns: 300 }
  );
});
