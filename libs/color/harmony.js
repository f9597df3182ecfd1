import { HARMONIES } from '../../constants/palette';
import { clamp } from '../math';
import { createRandom } from '../random';
import { findDistinctColor } from './findDistinctColor';
import { createHarmonySlots } from './harmonySchemes';
import { convertHexToOklch } from './oklch';
import { parseColor } from './parseColor';

const MIN_LIGHTNESS = 0.22;
const MAX_LIGHTNESS = 0.95;
const MAX_LIGHTNESS_VARIATION = 0.13;
// Less than half of the distance between two steps, so that a single-hue ramp stays in order.
const MAX_RAMP_LIGHTNESS_VARIATION = 0.045;
const MIN_CHROMA_SCALE = 0.55;
const MAX_CHROMA_SCALE = 1.2;

function varySlots(slots, seed) {
  const getRandom = createRandom(seed);
  const getRandomBetween = (minimum, maximum) => minimum + getRandom() * (maximum - minimum);
  const isRamp = slots.every((slot) => slot.hueOffset === 0);
  const maxVariation = isRamp ? MAX_RAMP_LIGHTNESS_VARIATION : MAX_LIGHTNESS_VARIATION;

  return slots.map((slot) => {
    // The darkest and lightest slots vary least, which preserves the palette's contrast.
    const distanceToLimit = Math.min(slot.l - MIN_LIGHTNESS, MAX_LIGHTNESS - slot.l);
    const variation = clamp(distanceToLimit * 0.5, 0.04, maxVariation);
    return {
      ...slot,
      l: clamp(slot.l + getRandomBetween(-variation, variation), MIN_LIGHTNESS, MAX_LIGHTNESS),
      c: slot.c * getRandomBetween(MIN_CHROMA_SCALE, MAX_CHROMA_SCALE)
    };
  });
}

/** The base color replaces the slot of its own hue that is nearest to it in lightness. */
function findBaseIndex(slots, base) {
  const distances = slots.map((slot) =>
    slot.hueOffset === 0 ? Math.abs(slot.l - base.l) : Infinity
  );
  return distances.indexOf(Math.min(...distances));
}

/**
 * Returns five rows of `{ hex, hueOffset, isBase }`. A `seed` other than 0 varies lightness and
 * chroma, never hue. A row with an entry in `lockedHexes`, which is indexed by row, keeps that hex.
 */
export function generateHarmonyRows({ baseColor, harmony, seed = 0, lockedHexes = [] }) {
  const baseHex = typeof baseColor === 'string' ? parseColor(baseColor) : null;
  if (baseHex === null) throw new RangeError(`baseColor must be a hex color, got ${baseColor}`);
  if (!HARMONIES.includes(harmony)) {
    throw new RangeError(`harmony must be one of ${HARMONIES.join(', ')}, got ${harmony}`);
  }

  const base = convertHexToOklch(baseHex);
  const defaultSlots = createHarmonySlots(base, harmony);
  const slots = seed === 0 ? defaultSlots : varySlots(defaultSlots, seed);
  const baseIndex = harmony === 'mono' ? -1 : findBaseIndex(defaultSlots, base);

  const hexes = slots.map((_, index) => (index === baseIndex ? baseHex : lockedHexes[index]));
  slots.forEach((slot, index) => {
    hexes[index] ??= findDistinctColor(slot, hexes.filter(Boolean));
  });
  return slots.map(({ hueOffset }, index) => ({
    hex: hexes[index],
    hueOffset,
    isBase: index === baseIndex
  }));
}

/** Returns the five hex colors of `harmony` around `baseColor`. */
export function generateHarmony({ baseColor, harmony, seed = 0 }) {
  return generateHarmonyRows({ baseColor, harmony, seed }).map((row) => row.hex);
}
