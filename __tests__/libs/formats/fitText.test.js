import * as fc from 'fast-check';
import { LINE_SPACING, estimateTextWidth, fitText } from '../../../libs/formats/fitText';
import { paletteArbitrary } from '../../support/exportPalettes';

const measureMonospace = (text) => [...text].length;

test.each([
  ['keeps short text on one line', 'sea', ['sea']],
  ['wraps at a space', 'sea teal', ['sea', 'teal']],
  ['breaks a word that is wider than the box', 'seafoam', ['seafo', 'am']]
])('%s', (_, text, lines) => {
  const box = { width: 50, height: 24 };
  expect(fitText({ text, box, maxFontSize: 10 }, measureMonospace)).toEqual({
    fontSize: 10,
    lines
  });
});

test('fits any name in the box without dropping a character', () => {
  const box = { width: 200, height: 40 };
  const property = fc.property(paletteArbitrary, ({ name }) => {
    const { fontSize, lines } = fitText({ text: name, box, maxFontSize: 30 }, estimateTextWidth);
    expect(lines.join('').replaceAll(' ', '')).toBe(name.replaceAll(' ', ''));
    expect(Math.max(...lines.map(estimateTextWidth)) * fontSize).toBeLessThanOrEqual(box.width);
    expect(lines.length * fontSize * LINE_SPACING).toBeLessThanOrEqual(box.height);
  });
  fc.assert(property, { seed: 1 });
});
