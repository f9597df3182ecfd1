import COLOR_NAMES from '../../constants/colorNames.json';
import { convertHexToOklab } from './oklab';

// Dragging a color picker looks up a new hex on every frame, so the cache needs a limit.
const MAX_CACHE_SIZE = 5000;

const cachedNamesByHex = new Map();
const cachedOklabs = new Array(COLOR_NAMES.length);

function getEntryOklab(index) {
  cachedOklabs[index] ??= convertHexToOklab(COLOR_NAMES[index][0]);
  return cachedOklabs[index];
}

/** Binary search for the first entry whose OKLab lightness is at least `lightness`. */
function findLightnessIndex(lightness) {
  let low = 0;
  let high = COLOR_NAMES.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getEntryOklab(middle).l < lightness) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * COLOR_NAMES holds `[hex, name]` entries sorted by OKLab lightness. The search scans outward from
 * the lightness of `hex` until the lightness difference alone exceeds the smallest distance found.
 * It compares squared distances inline, because function calls dominate this loop without a JIT.
 */
function findNearestName(hex) {
  const { l, a, b } = convertHexToOklab(hex);
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;

  function scanEntries(startIndex, step) {
    for (let index = startIndex; index >= 0 && index < cachedOklabs.length; index += step) {
      const candidate = getEntryOklab(index);
      const deltaL = candidate.l - l;
      if (deltaL * deltaL >= minSquaredDistance) return;
      const deltaA = candidate.a - a;
      const deltaB = candidate.b - b;
      const squaredDistance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
      if (squaredDistance < minSquaredDistance) {
        nearestIndex = index;
        minSquaredDistance = squaredDistance;
      }
    }
  }

  const lightnessIndex = findLightnessIndex(l);
  scanEntries(lightnessIndex, 1);
  scanEntries(lightnessIndex - 1, -1);
  return COLOR_NAMES[nearestIndex][1];
}

/** Returns `name` when it is set, else the name of the listed color nearest to `hex` in OKLab. */
export function getColorName({ hex, name }) {
  if (name) return name;
  if (!cachedNamesByHex.has(hex)) {
    if (cachedNamesByHex.size >= MAX_CACHE_SIZE) cachedNamesByHex.clear();
    cachedNamesByHex.set(hex, findNearestName(hex));
  }
  return cachedNamesByHex.get(hex);
}
