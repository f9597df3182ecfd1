import { rgb } from 'culori';
import { convertHexToRgb, convertRgbToHex, formatRgbReadout, isHex } from '../../../libs/color/hex';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test('convertHexToRgb matches culori', () => {
  assertProperty(hexArbitrary, (hex) => {
    const { r, g, b } = convertHexToRgb(hex);

    expect({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 }).toEqual(rgb(hex));
  });
});

test('a hex survives a round trip through RGB', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertRgbToHex(convertHexToRgb(hex))).toBe(hex);
  });
});

test('convertRgbToHex rounds and clips each channel', () => {
  expect(convertRgbToHex({ r: -4, g: 127.5, b: 300 })).toBe('#0080FF');
});

test.each([
  ['#1E3A5F', true],
  ['#1e3a5f', false],
  ['1E3A5F', false],
  ['#ABC', false],
  ['#1E3A5FFF', false],
  [null, false]
])('isHex(%p) is %p', (value, expected) => {
  expect(isHex(value)).toBe(expected);
});

test('formatRgbReadout separates the channels with spaces', () => {
  expect(formatRgbReadout('#1E3A5F')).toBe('30 58 95');
});
