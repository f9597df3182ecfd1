import { formatColorValue } from '../../../libs/color/valueFormats';
import { parsePaletteText } from '../../../libs/formats/parsePaletteText';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test.each([
  ['hex', '#FF0000'],
  ['rgb', 'rgb(255, 0, 0)'],
  ['hsl', 'hsl(0, 100%, 50%)'],
  ['hsb', 'hsb(0, 100%, 100%)'],
  ['oklch', 'oklch(62.8% 0.2577 29.23)'],
  ['lab', 'lab(54.29 80.8 69.89)'],
  ['cmyk', 'cmyk(0%, 100%, 100%, 0%)']
])('writes red as %s', (format, expected) => {
  expect(formatColorValue('#FF0000', format)).toBe(expected);
});

test.each([
  ['oklch', 'oklch(100% 0 0)'],
  ['lab', 'lab(100 0 0)']
])('writes white as %s without rounding noise', (format, expected) => {
  expect(formatColorValue('#FFFFFF', format)).toBe(expected);
});

test.each(['rgb', 'hsl', 'hsb', 'oklch', 'lab'])(
  'a copied %s value pastes as the same color',
  (format) => {
    assertProperty(hexArbitrary, (hex) => {
      expect(parsePaletteText(formatColorValue(hex, format))[0].colors[0].hex).toBe(hex);
    });
  }
);
