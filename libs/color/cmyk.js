// CMYK as `{ c, m, y, k }` in 0..1, by the naive conversion of CSS Color Module Level 5.
// It uses no ICC profile, so it only approximates printed ink.
import { convertHexToRgb, convertRgbToHex } from './hex';

export function convertHexToCmyk(hex) {
  const { r, g, b } = convertHexToRgb(hex);
  const maximum = Math.max(r, g, b);
  if (maximum === 0) return { c: 0, m: 0, y: 0, k: 1 };
  return { c: 1 - r / maximum, m: 1 - g / maximum, y: 1 - b / maximum, k: 1 - maximum / 255 };
}

export function convertCmykToHex({ c, m, y, k }) {
  const maximum = (1 - k) * 255;
  return convertRgbToHex({ r: (1 - c) * maximum, g: (1 - m) * maximum, b: (1 - y) * maximum });
}
