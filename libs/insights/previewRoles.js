import { getContrastRatio } from '../color/contrast';
import { getHexDeltaE } from '../color/oklab';
import { convertHexToOklch, convertOklchToHex } from '../color/oklch';
import { createShadeRamp } from '../color/shadeRamp';
import { MIN_RATIOS } from './contrastRating';
import { findPassingColor } from './findPassingColor';

const MIN_ACCENT_COUNT = 3;
/** A shape closer than this ΔE to the background would be hard to see. */
const MIN_ACCENT_DELTA_E = 7;
const FILLER_STEPS = [300, 700, 500, 900, 100];
const WORST_BACKGROUND_LIGHTNESS = 0.58;
const MIN_BACKGROUND_SCORE = 0.2;
const NEUTRAL_BACKGROUNDS = [
  { l: 0.97, c: 0.012 },
  { l: 0.2, c: 0.02 }
];
const SURFACE_LIGHTNESS_CHANGE = 0.045;
const MIN_SURFACE_LIGHTNESS = 0.22;
const MAX_SURFACE_LIGHTNESS = 0.985;

function sortDescending(hexes, getScore) {
  return [...hexes].sort((first, second) => getScore(second) - getScore(first));
}

function rotateItems(items, offset) {
  return items.map((_, index) => items[(index + offset) % items.length]);
}

function isDistinct(firstHex, secondHex) {
  return getHexDeltaE(firstHex, secondHex) >= MIN_ACCENT_DELTA_E;
}

function getBestRatio(hexes, fill) {
  return Math.max(...hexes.map((hex) => getContrastRatio(hex, fill)));
}

/** Returns `{ fill, text }`. `text` is one of `hexes`, made lighter or darker if none passes AA. */
function createRole(hexes, fill) {
  const [textHex] = sortDescending(hexes, (hex) => getContrastRatio(hex, fill));
  return { fill, text: findPassingColor(textHex, fill, MIN_RATIOS.aa) };
}

/** The best backgrounds are very light or very dark, and have a low chroma. */
function scoreBackground(hex) {
  const { l, c } = convertHexToOklch(hex);
  return Math.abs(l - WORST_BACKGROUND_LIGHTNESS) - c;
}

/** A palette without a calm, legible background starts on a tinted near-white or near-black. */
function listBackgrounds(hexes) {
  const sortedHexes = sortDescending(hexes, scoreBackground);
  const [bestHex] = sortedHexes;
  const isLegible = getBestRatio(hexes, bestHex) >= MIN_RATIOS.aaLarge;
  if (isLegible && scoreBackground(bestHex) >= MIN_BACKGROUND_SCORE) return sortedHexes;

  const { h } = convertHexToOklch(bestHex);
  const neutralHexes = NEUTRAL_BACKGROUNDS.map((neutral) => convertOklchToHex({ ...neutral, h }));
  const getWorstRatio = (fill) => Math.min(...hexes.map((hex) => getContrastRatio(hex, fill)));
  return [...sortDescending(neutralHexes, getWorstRatio), ...sortedHexes];
}

/** Returns the colors that show on `backgroundHex`, and shades of the first if they are too few. */
function listAccents(hexes, backgroundHex, offset) {
  const visibleHexes = hexes.filter((hex) => isDistinct(hex, backgroundHex));
  const accents = rotateItems(
    sortDescending(visibleHexes, (hex) => convertHexToOklch(hex).c),
    offset
  );
  if (accents.length >= MIN_ACCENT_COUNT) return accents;

  const ramp = createShadeRamp(accents[0] ?? backgroundHex);
  const fillers = FILLER_STEPS.map((step) => ramp.find((shade) => shade.step === step).hex).filter(
    (filler) => [backgroundHex, ...accents].every((hex) => isDistinct(filler, hex))
  );
  return [...accents, ...fillers].slice(0, MIN_ACCENT_COUNT);
}

/** A card is lighter than the page, unless the page is too near to white. */
function getSurfaceHex(backgroundHex) {
  const { l, c, h } = convertHexToOklch(backgroundHex);
  const direction = l + SURFACE_LIGHTNESS_CHANGE > MAX_SURFACE_LIGHTNESS ? -1 : 1;
  const surfaceLightness = Math.max(
    l + direction * SURFACE_LIGHTNESS_CHANGE,
    MIN_SURFACE_LIGHTNESS
  );
  return convertOklchToHex({ l: surfaceLightness, c, h });
}

/**
 * Assigns a palette's colors to the parts of a design. `background`, `surface`, `primary` and each
 * of three or more `accents` is `{ fill, text }` with a contrast ratio of at least 4.5. Each
 * `shuffleCount` selects the next background and the next order of accents.
 */
export function assignPreviewRoles(paletteHexes, shuffleCount) {
  const hexes = [...new Set(paletteHexes)];
  const backgrounds = listBackgrounds(hexes);
  const backgroundHex = backgrounds[shuffleCount % backgrounds.length];
  const textHexes = [...hexes, backgroundHex];
  const roundCount = Math.floor(shuffleCount / backgrounds.length);
  const accentOffset = (shuffleCount % backgrounds.length) + roundCount;
  const accents = listAccents(hexes, backgroundHex, accentOffset).map((hex) =>
    createRole(textHexes, hex)
  );

  return {
    background: createRole(hexes, backgroundHex),
    surface: createRole(hexes, getSurfaceHex(backgroundHex)),
    primary: accents.find(({ text }) => textHexes.includes(text)) ?? accents[0],
    accents
  };
}
