import { convertCmykToHex, convertHexToCmyk } from '../../../libs/color/cmyk';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test.each([
  ['#000000', { c: 0, m: 0, y: 0, k: 1 }],
  ['#FFFFFF', { c: 0, m: 0, y: 0, k: 0 }],
  ['#006633', { c: 1, m: 0, y: 0.5, k: 0.6 }]
])('converts %s to CMYK', (hex, expected) => {
  expect(convertHexToCmyk(hex)).toEqual(expected);
});

test('every color survives a round trip', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertCmykToHex(convertHexToCmyk(hex))).toBe(hex);
  });
});
