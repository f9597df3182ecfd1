import { getContrastRatio } from '../color/contrast';
import { convertHexToOklab, convertOklabToHex, getDeltaE } from '../color/oklab';
import { convertHexToOklch } from '../color/oklch';
import { MIN_RATIOS } from './contrastRating';
import { findPassingColor } from './findPassingColor';

const MIN_ACCENT_COUNT = 3;
/** A shape closer than this ΔE to the background would be hard to see. */
const MIN_ACCENT_DELTA_E = 8;
const TINT_WEIGHTS = [0.65, 0.35, 1];
const SURFACE_WEIGHT = 0.09;
const RULE_WEIGHT = 0.2;

function sortDescending(hexes, getScore) {
  return [...hexes].sort((first, second) => getScore(second) - getScore(first));
}

function rotateItems(items, offset) {
  return items.map((_, index) => items[(index + offset) % items.length]);
}

/** Interpolates in OKLab. A `weight` of 1 gives `toHex`. */
function mixColors(fromHex, toHex, weight) {
  const [from, to] = [fromHex, toHex].map(convertHexToOklab);
  const [l, a, b] = ['l', 'a', 'b'].map((key) => from[key] + (to[key] - from[key]) * weight);
  return convertOklabToHex({ l, a, b });
}

function findStrongestContrast(hexes, fill) {
  return sortDescending(hexes, (hex) => getContrastRatio(hex, fill))[0];
}

/** Returns `{ fill, text }`. `text` is a palette color, made lighter or darker if none passes AA. */
function createRole(hexes, fill) {
  return { fill, text: findPassingColor(findStrongestContrast(hexes, fill), fill, MIN_RATIOS.aa) };
}

/** The best backgrounds are very light or very dark, and have a low chroma. */
function scoreBackground(hex) {
  const { l, c } = convertHexToOklch(hex);
  return Math.abs(l - 0.58) - c;
}

function listAccents(hexes, background, offset) {
  const isVisible = (hex) =>
    getDeltaE(convertHexToOklab(hex), convertHexToOklab(background.fill)) >= MIN_ACCENT_DELTA_E;
  const visibleHexes = sortDescending(hexes.filter(isVisible), (hex) => convertHexToOklch(hex).c);
  const tints = TINT_WEIGHTS.map((weight) => mixColors(background.fill, background.text, weight));
  const accentCount = Math.max(visibleHexes.length, MIN_ACCENT_COUNT);
  return [...rotateItems(visibleHexes, offset), ...tints].slice(0, accentCount);
}

/**
 * Assigns a palette's colors to the parts of a design. `background`, `surface` and each of three or
 * more `accents` is `{ fill, text }` with a contrast ratio of at least 4.5. A small palette gets
 * tints as its last accents. Each `shuffleCount` selects the next background and accent order.
 */
export function assignPreviewRoles(paletteHexes, shuffleCount) {
  const hexes = [...new Set(paletteHexes)];
  const backgroundHex = sortDescending(hexes, scoreBackground)[shuffleCount % hexes.length];
  const background = createRole(hexes, backgroundHex);
  const accentOffset = shuffleCount + Math.floor(shuffleCount / hexes.length);
  return {
    background,
    surface: createRole(hexes, mixColors(background.fill, background.text, SURFACE_WEIGHT)),
    rule: mixColors(background.fill, background.text, RULE_WEIGHT),
    accents: listAccents(hexes, background, accentOffset).map((hex) => createRole(hexes, hex))
  };
}
