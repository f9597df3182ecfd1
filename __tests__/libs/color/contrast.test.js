import { wcagContrast, wcagLuminance } from 'culori';
import {
  getContrastRatio,
  getLabelColor,
  getRelativeLuminance
} from '../../../libs/color/contrast';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test('relative luminance matches culori', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(getRelativeLuminance(hex)).toBeCloseTo(wcagLuminance(hex), 10);
  });
});

test('the contrast ratio matches culori', () => {
  assertProperty(hexArbitrary, hexArbitrary, (first, second) => {
    expect(getContrastRatio(first, second)).toBeCloseTo(wcagContrast(first, second), 8);
  });
});

test('the label color has the higher contrast of black and white', () => {
  assertProperty(hexArbitrary, (hex) => {
    const expected = Math.max(wcagContrast(hex, 'black'), wcagContrast(hex, 'white'));

    expect(wcagContrast(hex, getLabelColor(hex))).toBe(expected);
  });
});

test('the label on the saturated green #00DA00 is black', () => {
  expect(getLabelColor('#00DA00')).toBe('#000000');
});
