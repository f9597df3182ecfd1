import { getContrastRatio } from '../color/contrast';
import { getHexDeltaE } from '../color/oklab';
import { convertHexToOklch, convertOklchToHex } from '../color/oklch';

const BISECTION_STEP_COUNT = 14;
const LIGHTNESS_LIMITS = [
  { lightness: 0, hex: '#000000' },
  { lightness: 1, hex: '#FFFFFF' }
];

/** Bisects between `oklch`, which fails, and `limit`, which passes. It tests rounded colors. */
function findFirstPassingHex(oklch, limit, isPassing) {
  let failingLightness = oklch.l;
  let passing = limit;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const lightness = (failingLightness + passing.lightness) / 2;
    const hex = convertOklchToHex({ ...oklch, l: lightness });
    if (isPassing(hex)) passing = { lightness, hex };
    else failingLightness = lightness;
  }
  return passing.hex;
}

/**
 * Returns the lighter or darker variant of `hex` with the least ΔE whose contrast with `fixedHex`
 * is at least `minRatio`, or null when there is none. There is always one up to a ratio of 4.5.
 */
export function findPassingColor(hex, fixedHex, minRatio) {
  const isPassing = (candidate) => getContrastRatio(candidate, fixedHex) >= minRatio;
  if (isPassing(hex)) return hex;

  const getDistance = (candidate) => getHexDeltaE(candidate, hex);
  const candidates = LIGHTNESS_LIMITS.filter((limit) => isPassing(limit.hex))
    .map((limit) => findFirstPassingHex(convertHexToOklch(hex), limit, isPassing))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return candidates[0] ?? null;
}
