// The arrangement of the five slots of each harmony.
import {
  createPartner,
  createSlot,
  createVariant,
  getDistanceFromYellow,
  getYellowness
} from './harmonySlot';

/** Degrees from the base hue. */
export const HUE_OFFSETS = {
  complementary: [0, 180],
  analogous: [-30, 0, 30],
  triadic: [0, 120, 240],
  split: [0, 150, 210],
  tetradic: [0, 90, 180, 270],
  mono: [0]
};

const MONO_LIGHTNESS_STEPS = [0.25, 0.4, 0.55, 0.7, 0.85];
const NEUTRAL_LIGHTNESS_STEPS = [0.22, 0.4, 0.58, 0.76, 0.94];
const MAX_NEUTRAL_CHROMA = 0.01;
const MAX_DARK_LIGHTNESS = 0.42;
const MIN_LIGHT_LIGHTNESS = 0.83;

// Lightness variants are less saturated than the base, so that they do not compete with it.
const DARK = { l: 0.31, chromaScale: 0.5, maxChroma: 0.08 };
const DEEP = { l: 0.42, chromaScale: 0.75, maxChroma: 0.12 };
const MEDIUM = { l: 0.63, chromaScale: 1, maxChroma: 0.13 };
const SOFT = { l: 0.91, chromaScale: 0.7, maxChroma: 0.08 };
const LIGHT = { l: 0.92, chromaScale: 0.45, maxChroma: 0.05 };

/** Of two neighboring hues, the one nearer to yellow looks natural as the lighter one. */
function sortFromDarkToLight(base, hueOffsets) {
  const getDistance = (hueOffset) => getDistanceFromYellow(base.h + hueOffset);
  return [...hueOffsets].sort((first, second) => getDistance(second) - getDistance(first));
}

/** A dark, a medium and a light slot of the base hue. */
function createBaseTones(base) {
  const isMediumBase = base.l > MAX_DARK_LIGHTNESS && base.l < MIN_LIGHT_LIGHTNESS;
  const medium = isMediumBase ? { ...MEDIUM, l: base.l } : MEDIUM;
  return [DARK, medium, LIGHT].map((tone) => createVariant(base, 0, tone));
}

function createComplementarySlots(base, [hueOffset]) {
  const partner = createPartner(base, hueOffset);
  const canDarken = partner.l > 0.56 && getYellowness(partner.h) < 0.3;
  const tone = canDarken ? DEEP : { ...SOFT, l: Math.min(partner.l + 0.24, SOFT.l) };
  return [...createBaseTones(base), partner, createVariant(base, hueOffset, tone)];
}

function createAnalogousSlots(base, hueOffsets) {
  const [darkOffset, lightOffset] = sortFromDarkToLight(base, hueOffsets);
  const isLightBase = base.l >= MIN_LIGHT_LIGHTNESS;
  return [
    createVariant(base, darkOffset, DARK),
    createPartner(base, darkOffset, base.l <= MAX_DARK_LIGHTNESS ? 0.1 : -0.08),
    createVariant(base, 0, MEDIUM),
    createPartner(base, lightOffset, isLightBase ? -0.04 : 0.1),
    createVariant(base, lightOffset, isLightBase ? MEDIUM : LIGHT)
  ];
}

function createTriadicSlots(base, hueOffsets) {
  const partners = hueOffsets.map((hueOffset) => createPartner(base, hueOffset));
  return [...createBaseTones(base), ...partners];
}

function createSplitSlots(base, hueOffsets) {
  const [darkOffset] = sortFromDarkToLight(base, hueOffsets);
  const partners = hueOffsets.map((hueOffset) =>
    createPartner(base, hueOffset, hueOffset === darkOffset ? -0.06 : 0.04)
  );
  return [...createBaseTones(base), ...partners];
}

function createTetradicSlots(base, hueOffsets) {
  const partners = hueOffsets.map((hueOffset) => createPartner(base, hueOffset));
  return [createVariant(base, 0, DARK), createVariant(base, 0, LIGHT), ...partners];
}

const SLOT_FACTORIES = {
  complementary: createComplementarySlots,
  analogous: createAnalogousSlots,
  triadic: createTriadicSlots,
  split: createSplitSlots,
  tetradic: createTetradicSlots
};

/** Black, white and gray have no hue to offset. */
export function isNeutralBase(base) {
  return base.c < MAX_NEUTRAL_CHROMA;
}

/** Returns the five slots of `harmony` around the OKLCH color `base`, in display order. */
export function createHarmonySlots(base, harmony) {
  const createSteps = (lightnessSteps) => lightnessSteps.map((l) => createSlot(base, 0, l, base.c));
  if (harmony === 'mono') return createSteps(MONO_LIGHTNESS_STEPS);
  if (isNeutralBase(base)) return createSteps(NEUTRAL_LIGHTNESS_STEPS);
  const partnerOffsets = HUE_OFFSETS[harmony].filter((hueOffset) => hueOffset !== 0);
  return SLOT_FACTORIES[harmony](base, partnerOffsets);
}
