import { clampChroma, oklch } from 'culori';
import * as fc from 'fast-check';
import {
  convertHexToOklch,
  convertOklchToHex,
  reduceChromaToGamut
} from '../../../libs/color/oklch';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

const oklchArbitrary = fc.record({
  l: fc.integer({ min: 20, max: 98 }).map((percent) => percent / 100),
  c: fc.integer({ min: 0, max: 400 }).map((thousandths) => thousandths / 1000),
  h: fc.integer({ min: 0, max: 359 })
});

test('chroma matches culori', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertHexToOklch(hex).c).toBeCloseTo(oklch(hex).c, 6);
  });
});

test('the hue of a chromatic color matches culori', () => {
  assertProperty(hexArbitrary, (hex) => {
    fc.pre(oklch(hex).c > 0.005);

    expect(convertHexToOklch(hex).h).toBeCloseTo(oklch(hex).h, 2);
  });
});

test('a hex survives a round trip through OKLCH', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertOklchToHex(convertHexToOklch(hex))).toBe(hex);
  });
});

test.each(['#0000FF', '#00FF00', '#FF0000', '#FFFF00', '#00FFFF', '#FF00FF', '#FFFFFF', '#000000'])(
  'the gamut corner %s survives a round trip through OKLCH',
  (hex) => {
    expect(convertOklchToHex(convertHexToOklch(hex))).toBe(hex);
  }
);

test('reduceChromaToGamut keeps lightness and hue', () => {
  assertProperty(oklchArbitrary, (color) => {
    expect(reduceChromaToGamut(color)).toMatchObject({ l: color.l, h: color.h });
  });
});

test('reduceChromaToGamut finds the same chroma as culori', () => {
  assertProperty(oklchArbitrary, (color) => {
    const expected = clampChroma({ mode: 'oklch', ...color }, 'oklch');

    expect(reduceChromaToGamut(color).c).toBeCloseTo(expected.c, 2);
  });
});
