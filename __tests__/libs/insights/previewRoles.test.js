import { wcagContrast } from 'culori';
import * as fc from 'fast-check';
import { assignPreviewRoles } from '../../../libs/insights/previewRoles';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

const HARBOR_HEXES = ['#1E3A5F', '#3F7C85', '#F3E3C3', '#F2A65A', '#D1495B'];

test('the text of every role passes AA for any palette and shuffle', () => {
  assertProperty(
    fc.array(hexArbitrary, { minLength: 2, maxLength: 10 }),
    fc.nat(100),
    (hexes, shuffleCount) => {
      const { background, surface, accents } = assignPreviewRoles(hexes, shuffleCount);
      const ratios = [background, surface, ...accents].map(({ fill, text }) =>
        wcagContrast(fill, text)
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }
  );
});

test('starts with a calm background and the palette color that is most legible on it', () => {
  expect(assignPreviewRoles(HARBOR_HEXES, 0).background).toEqual({
    fill: '#F3E3C3',
    text: '#1E3A5F'
  });
});

test('shuffling makes each color the background once before it repeats one', () => {
  const fills = HARBOR_HEXES.map(
    (_, shuffleCount) => assignPreviewRoles(HARBOR_HEXES, shuffleCount).background.fill
  );
  expect(new Set(fills)).toEqual(new Set(HARBOR_HEXES));
});

test('gives any two-color palette three different accents', () => {
  assertProperty(hexArbitrary, hexArbitrary, fc.nat(10), (firstHex, secondHex, shuffleCount) => {
    const { accents } = assignPreviewRoles([firstHex, secondHex], shuffleCount);
    expect(new Set(accents.map((accent) => accent.fill)).size).toBe(3);
  });
});

test('starts a palette of mid-tones on a background that each of them stands out from', () => {
  const hexes = ['#C8553D', '#6A8D3B'];
  const { fill } = assignPreviewRoles(hexes, 0).background;
  expect(Math.min(...hexes.map((hex) => wcagContrast(hex, fill)))).toBeGreaterThan(3);
});
