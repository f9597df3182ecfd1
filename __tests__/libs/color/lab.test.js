import { convertHexToLab, convertLabToHex } from '../../../libs/color/lab';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test.each([
  ['#FFFFFF', 100, 0, 0],
  ['#000000', 0, 0, 0],
  ['#FF0000', 54.29, 80.8, 69.89],
  ['#0000FF', 29.57, 68.29, -112.03]
])('converts %s to Lab with the D50 white point', (hex, l, a, b) => {
  expect(convertHexToLab(hex)).toEqual({
    l: expect.closeTo(l, 1),
    a: expect.closeTo(a, 1),
    b: expect.closeTo(b, 1)
  });
});

test('every color survives a round trip', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertLabToHex(convertHexToLab(hex))).toBe(hex);
  });
});
