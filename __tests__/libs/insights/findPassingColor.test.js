import { wcagContrast } from 'culori';
import { findPassingColor } from '../../../libs/insights/findPassingColor';
import { assertProperty, getHueError, hexArbitrary } from '../../support/colorProperties';

test.each([
  ['#999999', '#FFFFFF', '#767676'],
  ['#333333', '#000000', '#757575']
])('moves %s on %s to the first gray that passes AA', (hex, fixedHex, expected) => {
  expect(findPassingColor(hex, fixedHex, 4.5)).toBe(expected);
});

test('reaches AA for every pair', () => {
  assertProperty(hexArbitrary, hexArbitrary, (hex, fixedHex) => {
    expect(wcagContrast(findPassingColor(hex, fixedHex, 4.5), fixedHex)).toBeGreaterThanOrEqual(
      4.5
    );
  });
});

test('keeps the hue', () => {
  expect(getHueError(findPassingColor('#D1495B', '#1E3A5F', 4.5), '#D1495B', 0)).toBeLessThan(1);
});

test('returns null when neither black nor white reaches the ratio', () => {
  expect(findPassingColor('#333333', '#777777', 7)).toBeNull();
});
