import { convertHexToOklch } from '../color/oklch';

// Thresholds on the mean OKLCH lightness and chroma of a palette.
const MAX_DARK_LIGHTNESS = 0.5;
const MAX_NEUTRAL_CHROMA = 0.045;
const MIN_VIBRANT_CHROMA = 0.125;
const WARMEST_HUE = 50;

function getMean(colors, getValue) {
  return colors.reduce((sum, color) => sum + getValue(color), 0) / colors.length;
}

/** Returns chroma projected on the warm axis: positive for orange, negative for blue. */
function getWarmth({ c, h }) {
  return c * Math.cos(((h - WARMEST_HUE) * Math.PI) / 180);
}

export function computeMood(hexes) {
  const colors = hexes.map(convertHexToOklch);
  const meanChroma = getMean(colors, (color) => color.c);
  if (getMean(colors, (color) => color.l) < MAX_DARK_LIGHTNESS) return 'dark';
  if (meanChroma < MAX_NEUTRAL_CHROMA) return 'neutral';
  if (meanChroma > MIN_VIBRANT_CHROMA) return 'vibrant';
  return getMean(colors, getWarmth) > 0 ? 'warm' : 'cool';
}
