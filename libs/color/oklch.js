// OKLCH as `{ l, c, h }`: the polar form of OKLab, with `h` in degrees (CSS Color Module Level 4).
import { wrapAround } from '../math';
import { convertHexToOklab, convertOklabToHex, convertOklabToLinearRgb } from './oklab';

const RADIANS_PER_DEGREE = Math.PI / 180;
const GAMUT_TOLERANCE = 1e-5;
const BISECTION_STEP_COUNT = 16;

function convertOklabToOklch({ l, a, b }) {
  return { l, c: Math.hypot(a, b), h: wrapAround(Math.atan2(b, a) / RADIANS_PER_DEGREE, 360) };
}

export function convertOklchToOklab({ l, c, h }) {
  const angle = h * RADIANS_PER_DEGREE;
  return { l, a: c * Math.cos(angle), b: c * Math.sin(angle) };
}

function isInGamut(oklch) {
  const { r, g, b } = convertOklabToLinearRgb(convertOklchToOklab(oklch));
  return Math.min(r, g, b) >= -GAMUT_TOLERANCE && Math.max(r, g, b) <= 1 + GAMUT_TOLERANCE;
}

/** Reduces chroma until the color is inside sRGB. Lightness and hue are unchanged. */
export function reduceChromaToGamut({ l, c, h }) {
  if (isInGamut({ l, c, h })) return { l, c, h };
  let lowerChroma = 0;
  let upperChroma = c;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middleChroma = (lowerChroma + upperChroma) / 2;
    if (isInGamut({ l, c: middleChroma, h })) lowerChroma = middleChroma;
    else upperChroma = middleChroma;
  }
  return { l, c: lowerChroma, h };
}

export function convertHexToOklch(hex) {
  return convertOklabToOklch(convertHexToOklab(hex));
}

export function convertOklchToHex(oklch) {
  return convertOklabToHex(convertOklchToOklab(reduceChromaToGamut(oklch)));
}
