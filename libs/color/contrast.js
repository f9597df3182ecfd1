// Relative luminance and contrast ratio as WCAG 2.2 defines them.
import { FIXED_COLORS } from '../../constants/theme';
import { convertHexToLinearRgb } from './linearRgb';

export function getRelativeLuminance(hex) {
  const { r, g, b } = convertHexToLinearRgb(hex);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

export function getContrastRatio(firstHex, secondHex) {
  const first = getRelativeLuminance(firstHex) + 0.05;
  const second = getRelativeLuminance(secondHex) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

// Black and white have the same contrast ratio on a background of this luminance.
const EQUAL_CONTRAST_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;

/** Returns black or white, whichever has the higher contrast ratio on `backgroundHex`. */
export function getLabelColor(backgroundHex) {
  const isLight = getRelativeLuminance(backgroundHex) >= EQUAL_CONTRAST_LUMINANCE;
  return isLight ? FIXED_COLORS.black : FIXED_COLORS.white;
}
