import { convertHexToOklab, getDeltaE } from '../color/oklab';
import { parseColor } from '../color/parseColor';
import { foldText } from './foldText';
import { getFoldedName, getHueFamilies, getOklabColors } from './searchKeys';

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

function getNearestDeltaE(palette, targetOklab) {
  const colors = getOklabColors(palette);
  let nearestDeltaE = Infinity;
  for (let index = 0; index < colors.length; index += 1) {
    const deltaE = getDeltaE(colors[index], targetOklab);
    if (deltaE < nearestDeltaE) nearestDeltaE = deltaE;
  }
  return nearestDeltaE;
}

function searchByColor(palettes, hex) {
  const targetOklab = convertHexToOklab(hex);
  const distances = palettes.map((palette) => getNearestDeltaE(palette, targetOklab));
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
