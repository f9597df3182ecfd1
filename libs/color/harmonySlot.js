// A slot is the target for one color of a harmony: `{ hueOffset, l, c, h }`. `base` is in OKLCH.
import { clamp, wrapAround } from '../math';
import { reduceChromaToGamut } from './oklch';

const YELLOW_HUE = 95;
const YELLOW_HUE_RADIUS = 85;
const MAX_PARTNER_CHROMA = 0.21;
const VIVID_CHROMA = 0.13;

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

/** Returns the highest lightness at which sRGB still holds most of `chroma` at `hue`. */
function findMaxPartnerLightness(chroma, hue) {
  const { lowest, highest } = MAX_PARTNER_LIGHTNESS;
  const c = Math.min(chroma * 0.9, VIVID_CHROMA);
  let l = highest;
  while (l > lowest && reduceChromaToGamut({ l, c, h: hue }).c < c) l -= 0.01;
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
  const slot = createSlot(base, hueOffset, base.l, Math.min(base.c, MAX_PARTNER_CHROMA));
  const l = clamp(slot.l, getMinPartnerLightness(slot.h), findMaxPartnerLightness(slot.c, slot.h));
  return { ...slot, l: Math.min(l + lightnessOffset, MAX_PARTNER_LIGHTNESS.highest) };
}
