import { lrgb } from 'culori';
import { convertHexToLinearRgb, convertLinearRgbToHex } from '../../../libs/color/linearRgb';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test.each(['r', 'g', 'b'])('linear channel %s matches culori', (channel) => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertHexToLinearRgb(hex)[channel]).toBeCloseTo(lrgb(hex)[channel], 10);
  });
});

test('a hex survives a round trip through linear RGB', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertLinearRgbToHex(convertHexToLinearRgb(hex))).toBe(hex);
  });
});

test('channels outside the gamut are clipped', () => {
  expect(convertLinearRgbToHex({ r: 1.4, g: -0.2, b: 0 })).toBe('#FF0000');
});
