// A slot is the target for one color of a harmony: `{ hueOffset, l, c, h }`. `base` is in OKLCH.
import { clamp, wrapAround } from '../math';
import { reduceChromaToGamut } from './oklch';

const YELLOW_HUE = 95;
const YELLOW_HUE_RADIUS = 85;
const MAX_PARTNER_CHROMA = 0.21;
const VIVID_CHROMA = 0.13;
const OUT_OF_GAMUT_CHROMA = 0.4;

// Each bound of a partner's lightness depends on its hue, within these ranges.
const MIN_PARTNER_LIGHTNESS = { lowest: 0.47, highest: 0.86 };
const MAX_PARTNER_LIGHTNESS = { lowest: 0.7, highest: 0.86 };

export function getDistanceFromYellow(hue) {
  return Math.abs(wrapAround(hue - YELLOW_HUE + 180, 360) - 180);
}

/** Returns 1 for yellow, falling to 0 at red and at teal. */
export function getYellowness(hue) {
  return Math.max(0, 1 - getDistanceFromYellow(hue) / YELLOW_HUE_RADIUS);
}

/** Hues near yellow turn olive or brown when they are dark, so their minimum is higher. */
function getMinPartnerLightness(hue) {
  const { lowest, highest } = MIN_PARTNER_LIGHTNESS;
  return lowest + (highest - lowest) * getYellowness(hue);
}

function getMaxChroma(l, h) {
  return reduceChromaToGamut({ l, c: OUT_OF_GAMUT_CHROMA, h }).c;
}

/** Returns the highest lightness at which sRGB still holds most of `chroma` at `hue`. */
function findMaxPartnerLightness(chroma, hue) {
  const { lowest, highest } = MAX_PARTNER_LIGHTNESS;
  const c = Math.min(chroma * 0.9, VIVID_CHROMA);
  let l = highest;
  while (l > lowest && getMaxChroma(l, hue) < c) l -= 0.01;
  return l;
}

export function createSlot(base, hueOffset, l, c) {
  return { hueOffset, l, c, h: wrapAround(base.h + hueOffset, 360) };
}

/** A variant has the lightness of `tone` and a fraction of the chroma of `base`. */
export function createVariant(base, hueOffset, tone) {
  return createSlot(base, hueOffset, tone.l, Math.min(base.c * tone.chromaScale, tone.maxChroma));
}

/** A partner has the lightness and chroma of `base`, as far as its own hue allows. */
export function createPartner(base, hueOffset, lightnessOffset = 0) {
  const hue = base.h + hueOffset;
  const lightness = clamp(
    base.l,
    getMinPartnerLightness(hue),
    findMaxPartnerLightness(base.c, hue)
  );
  const l = Math.min(lightness + lightnessOffset, MAX_PARTNER_LIGHTNESS.highest);
  // The chroma of a soft coral is a fully saturated teal, so a partner also stays inside the gamut
  // boundary when the base does. The square root keeps the partners of a muted base from graying.
  const baseSaturation = Math.min(1, base.c / getMaxChroma(base.l, base.h));
  const maxChroma = getMaxChroma(l, hue) * Math.sqrt(baseSaturation);
  return createSlot(base, hueOffset, l, Math.min(base.c, maxChroma, MAX_PARTNER_CHROMA));
}
