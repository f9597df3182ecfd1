import { findDistinctColor } from '../color/findDistinctColor';
import { convertHexToOklab, getDeltaE } from '../color/oklab';
import { convertHexToOklch } from '../color/oklch';
import { findMaximum } from './findMaximum';

const JUST_NOTICEABLE_DELTA_E = 2;

function getNearestDeltaE(hex, otherHexes) {
  const color = convertHexToOklab(hex);
  return Math.min(...otherHexes.map((other) => getDeltaE(color, convertHexToOklab(other))));
}

/** Returns the one of `candidateHexes` that is farthest from its nearest color in `hexes`. */
export function findMostDistinctColor(candidateHexes, hexes) {
  return findMaximum(candidateHexes, (candidate) => getNearestDeltaE(candidate, hexes));
}

/** Drops colors that look the same, then adds lightness variants until there are `colorCount`. */
export function fillDistinctColors(hexes, colorCount) {
  const distinctHexes = [];
  for (const hex of hexes) {
    if (getNearestDeltaE(hex, distinctHexes) >= JUST_NOTICEABLE_DELTA_E) distinctHexes.push(hex);
  }

  const baseColors = distinctHexes.map(convertHexToOklch);
  for (let index = 0; distinctHexes.length < colorCount; index += 1) {
    distinctHexes.push(findDistinctColor(baseColors[index % baseColors.length], distinctHexes));
  }
  return distinctHexes;
}
