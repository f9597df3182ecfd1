import { clamp } from '../math';

const HEX_PATTERN = /^#[0-9A-F]{6}$/;

/** Tests for the stored form of a color: upper-case `#RRGGBB`. */
export function isHex(value) {
  return typeof value === 'string' && HEX_PATTERN.test(value);
}

/** Returns `{ r, g, b }` with integer channels in 0..255. */
export function convertHexToRgb(hex) {
  const packedRgb = parseInt(hex.slice(1), 16);
  return { r: packedRgb >> 16, g: (packedRgb >> 8) & 255, b: packedRgb & 255 };
}

function roundChannel(channel) {
  return clamp(Math.round(channel), 0, 255);
}

/** Rounds each channel and clips it to 0..255. */
export function convertRgbToHex({ r, g, b }) {
  const packedRgb = (roundChannel(r) << 16) | (roundChannel(g) << 8) | roundChannel(b);
  return `#${packedRgb.toString(16).toUpperCase().padStart(6, '0')}`;
}

/** Returns the RGB readout of `hex`, such as `30 58 95`. */
export function formatRgbReadout(hex) {
  const { r, g, b } = convertHexToRgb(hex);
  return `${r} ${g} ${b}`;
}

export function listHexes(colors) {
  return colors.map((color) => color.hex);
}
