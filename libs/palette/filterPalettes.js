import { convertHexToOklab } from '../color/oklab';
import { parseColor } from '../color/parseColor';
import { foldText } from './foldText';
import { getFoldedName, getHueFamilies, getOklabCoordinates } from './searchKeys';

export const EMPTY_FILTERS = {
  mood: null,
  kind: null,
  colorCount: null,
  hueFamily: null,
  packId: null
};

const NEAREST_PALETTE_COUNT = 60;

function applyFilters(palettes, { mood, kind, colorCount, hueFamily, packId }) {
  return palettes.filter(
    (palette) =>
      (!mood || palette.mood === mood) &&
      (!kind || palette.kind === kind) &&
      (!colorCount || palette.colors.length === colorCount) &&
      (!packId || palette.packId === packId) &&
      (!hueFamily || getHueFamilies(palette).includes(hueFamily))
  );
}

function searchByName(palettes, query) {
  let matches = palettes;
  for (const word of foldText(query).split(/\s+/)) {
    matches = matches.filter((palette) => getFoldedName(palette).includes(word));
  }
  return matches;
}

/** Returns the squared OKLab distance to the palette's nearest color, which sorts as ΔE does. */
function getNearestDistance(palette, { l, a, b }) {
  const coordinates = getOklabCoordinates(palette);
  let nearestDistance = Infinity;
  for (let offset = 0, end = coordinates.length; offset < end; offset += 3) {
    const deltaL = coordinates[offset] - l;
    const deltaA = coordinates[offset + 1] - a;
    const deltaB = coordinates[offset + 2] - b;
    const distance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (distance < nearestDistance) nearestDistance = distance;
  }
  return nearestDistance;
}

function searchByColor(palettes, hex) {
  const targetOklab = convertHexToOklab(hex);
  const distances = palettes.map((palette) => getNearestDistance(palette, targetOklab));
  // A typed array sorts natively, so only the results are sorted with a comparator.
  const maxDistance = new Float64Array(distances).sort()[NEAREST_PALETTE_COUNT - 1] ?? Infinity;
  return palettes
    .map((_, index) => index)
    .filter((index) => distances[index] <= maxDistance)
    .sort((first, second) => distances[first] - distances[second] || first - second)
    .map((index) => palettes[index]);
}

function searchPalettes(palettes, query) {
  const nameMatches = searchByName(palettes, query);
  // Without "#", three characters such as "bee" are the start of a name.
  const hex = query.length > 3 ? parseColor(query) : null;
  // "facade" is both a name and a color, so its name matches come first.
  return hex ? [...new Set([...nameMatches, ...searchByColor(palettes, hex)])] : nameMatches;
}

/**
 * Returns the palettes that pass every filter and whose name holds every word of `query`.
 * A `query` that is a color returns the palettes nearest to it, nearest first.
 */
export function filterPalettes(palettes, { query = '', filters = EMPTY_FILTERS }) {
  const filteredPalettes = applyFilters(palettes, filters);
  const trimmedQuery = query.trim();
  return trimmedQuery ? searchPalettes(filteredPalettes, trimmedQuery) : filteredPalettes;
}
