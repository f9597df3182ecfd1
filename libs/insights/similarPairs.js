import { DEFICIENCIES, simulateColorVision } from '../color/colorVision';
import { convertHexToOklab, getDeltaE } from '../color/oklab';
import { listIndexPairs } from './listIndexPairs';

/** Two colors that are closer than this ΔE are hard to tell apart. */
export const MIN_DELTA_E = 6;

export function simulateOklab(hex, simulation) {
  return convertHexToOklab(simulateColorVision(hex, simulation));
}

/** Returns `{ firstIndex, secondIndex, deltaE }` for each pair under MIN_DELTA_E, closest first. */
export function findSimilarPairs(hexes, simulation) {
  const colors = hexes.map((hex) => simulateOklab(hex, simulation));
  return listIndexPairs(hexes.length)
    .map(([firstIndex, secondIndex]) => ({
      firstIndex,
      secondIndex,
      deltaE: getDeltaE(colors[firstIndex], colors[secondIndex])
    }))
    .filter(({ deltaE }) => deltaE < MIN_DELTA_E)
    .sort((first, second) => first.deltaE - second.deltaE);
}

/** Tests whether every pair is at least MIN_DELTA_E apart under all three deficiencies. */
export function isSeparated(hexes) {
  return DEFICIENCIES.every((deficiency) => findSimilarPairs(hexes, deficiency).length === 0);
}
