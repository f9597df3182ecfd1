import { convertHexToOklch, convertOklchToHex } from './oklch';

// The OKLCH lightness of each step, and its chroma as a fraction of the ramp's highest chroma.
const STEPS = [
  { step: 50, lightness: 0.975, chromaFactor: 0.1 },
  { step: 100, lightness: 0.94, chromaFactor: 0.2 },
  { step: 200, lightness: 0.885, chromaFactor: 0.38 },
  { step: 300, lightness: 0.815, chromaFactor: 0.62 },
  { step: 400, lightness: 0.725, chromaFactor: 0.86 },
  { step: 500, lightness: 0.635, chromaFactor: 1 },
  { step: 600, lightness: 0.55, chromaFactor: 1 },
  { step: 700, lightness: 0.475, chromaFactor: 0.9 },
  { step: 800, lightness: 0.405, chromaFactor: 0.76 },
  { step: 900, lightness: 0.34, chromaFactor: 0.62 },
  { step: 950, lightness: 0.25, chromaFactor: 0.44 }
];
// Keeps the slight tint of an off-white from becoming a vivid middle step.
const MIN_ANCHOR_CHROMA_FACTOR = 0.5;

function findNearestIndex(lightness) {
  const distances = STEPS.map((step) => Math.abs(step.lightness - lightness));
  return distances.indexOf(Math.min(...distances));
}

/** Returns `{ step, hex, isBase }` from 50 to 950. `baseHex` is the step nearest in lightness. */
export function createShadeRamp(baseHex) {
  const base = convertHexToOklch(baseHex);
  const anchorIndex = findNearestIndex(base.l);
  const anchor = STEPS[anchorIndex];
  const peakChroma = base.c / Math.max(anchor.chromaFactor, MIN_ANCHOR_CHROMA_FACTOR);

  return STEPS.map(({ step, lightness, chromaFactor }, index) => {
    if (index === anchorIndex) return { step, hex: baseHex, isBase: true };
    // The neighbors of the base color follow it halfway, which evens out the steps around it.
    const offset = Math.abs(index - anchorIndex) === 1 ? (base.l - anchor.lightness) / 2 : 0;
    const hex = convertOklchToHex({
      l: lightness + offset,
      c: peakChroma * chromaFactor,
      h: base.h
    });
    return { step, hex, isBase: false };
  });
}
