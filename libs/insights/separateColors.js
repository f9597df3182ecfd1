// A branch-and-bound search with forward checking. Each color has a list of lightness variants, and
// the search picks one of each so that no two are similar and the sum of squared ΔE is lowest.
import { DEFICIENCIES } from '../color/colorVision';
import { convertHexToOklab, getDeltaE } from '../color/oklab';
import { convertHexToOklch, convertOklchToHex } from '../color/oklch';
import { isSeparated, MIN_DELTA_E, simulateOklab } from './similarPairs';

/** The largest change of a color's OKLCH lightness, whose range is 0..1. */
export const MAX_LIGHTNESS_CHANGE = 0.15;
const LIGHTNESS_STEP = 0.01;
const STEP_COUNT = Math.round(MAX_LIGHTNESS_CHANGE / LIGHTNESS_STEP);
// Beyond these limits a color turns black or white and loses its hue.
const MIN_LIGHTNESS = 0.1;
const MAX_LIGHTNESS = 0.99;
// These bound the duration. A count, unlike a clock, gives the same result on every device.
const MAX_COMPARISONS_PER_PAIR = { withoutSolution: 1000, withSolution: 400 };

/** Returns the variants of `hex`, in ascending order of cost. The first is `hex` itself. */
function listVariants(hex) {
  const oklch = convertHexToOklch(hex);
  const hexes = new Set([hex]);
  for (let step = -STEP_COUNT; step <= STEP_COUNT; step += 1) {
    const l = oklch.l + step * LIGHTNESS_STEP;
    if (l >= MIN_LIGHTNESS && l <= MAX_LIGHTNESS) hexes.add(convertOklchToHex({ ...oklch, l }));
  }

  const original = convertHexToOklab(hex);
  return Array.from(hexes, (variantHex) => ({
    hex: variantHex,
    cost: getDeltaE(original, convertHexToOklab(variantHex)) ** 2,
    simulatedColors: DEFICIENCIES.map((deficiency) => simulateOklab(variantHex, deficiency))
  })).sort((first, second) => first.cost - second.cost);
}

function areDistinct(first, second) {
  for (let index = 0; index < DEFICIENCIES.length; index += 1) {
    const deltaE = getDeltaE(first.simulatedColors[index], second.simulatedColors[index]);
    if (deltaE < MIN_DELTA_E) return false;
  }
  return true;
}

/** Returns the lowest cost that `slots` can add, which is infinite when one has no variant left. */
function getLowerBound(slots) {
  return slots.reduce((sum, slot) => sum + (slot.variants[0]?.cost ?? Infinity), 0);
}

function searchVariants(allSlots) {
  const pairCount = (allSlots.length * (allSlots.length - 1)) / 2;
  const chosenHexes = [];
  let best = { cost: Infinity, hexes: null };
  let comparisonCount = 0;

  function isOverBudget() {
    const { withSolution, withoutSolution } = MAX_COMPARISONS_PER_PAIR;
    return comparisonCount > pairCount * (best.hexes ? withSolution : withoutSolution);
  }

  function removeSimilarVariants(slots, chosenVariant) {
    return slots.map(({ index, variants }) => {
      comparisonCount += variants.length;
      return { index, variants: variants.filter((variant) => areDistinct(variant, chosenVariant)) };
    });
  }

  function visitSlots(slots, cost) {
    if (cost + getLowerBound(slots) >= best.cost) return;
    if (slots.length === 0) {
      best = { cost, hexes: [...chosenHexes] };
      return;
    }
    // The slot with the fewest variants comes first, so that a dead end shows early.
    const [slot, ...otherSlots] = slots.sort(
      (first, second) => first.variants.length - second.variants.length
    );
    const costWithoutSlot = cost + getLowerBound(otherSlots);
    for (const variant of slot.variants) {
      if (isOverBudget() || costWithoutSlot + variant.cost >= best.cost) return;
      chosenHexes[slot.index] = variant.hex;
      visitSlots(removeSimilarVariants(otherSlots, variant), cost + variant.cost);
    }
  }

  visitSlots(allSlots, 0);
  return best.hexes;
}

/**
 * Returns `hexes` with small changes of lightness, and none of hue, that put every pair MIN_DELTA_E
 * apart under protanopia, deuteranopia and tritanopia. Returns null when it finds no such change.
 */
export function separateColors(hexes) {
  if (isSeparated(hexes)) return hexes;
  return searchVariants(hexes.map((hex, index) => ({ index, variants: listVariants(hex) })));
}
