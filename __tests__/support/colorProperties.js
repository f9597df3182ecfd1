import { oklch } from 'culori';
import * as fc from 'fast-check';

/** Any `#RRGGBB` color. */
export const hexArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((packedRgb) => `#${packedRgb.toString(16).toUpperCase().padStart(6, '0')}`);

/** Takes the arguments of `fc.property` and checks them with a fixed seed. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 500 });
}

/** Returns the degrees between the OKLCH hue of `hex` and that of `baseHex` plus `hueOffset`. */
export function getHueError(hex, baseHex, hueOffset) {
  const difference = Math.abs(oklch(hex).h - oklch(baseHex).h - hueOffset) % 360;
  return Math.min(difference, 360 - difference);
}
