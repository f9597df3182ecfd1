// The sRGB transfer function of IEC 61966-2-1. Linear channels are in 0..1.
import { convertHexToRgb, convertRgbToHex } from './hex';

/** Converts a gamma-encoded channel in 0..1 to linear light. */
export function decodeGamma(channel) {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** Converts a linear channel to its gamma-encoded value in 0..1. */
export function encodeGamma(channel) {
  return channel <= 0.0031308 ? channel * 12.92 : 1.055 * channel ** (1 / 2.4) - 0.055;
}

/** Lookup table from an 8-bit sRGB channel to linear light. */
export const LINEAR_BY_CHANNEL = Array.from({ length: 256 }, (_, channel) =>
  decodeGamma(channel / 255)
);

export function convertHexToLinearRgb(hex) {
  const { r, g, b } = convertHexToRgb(hex);
  return { r: LINEAR_BY_CHANNEL[r], g: LINEAR_BY_CHANNEL[g], b: LINEAR_BY_CHANNEL[b] };
}

/** Clips channels that are outside the sRGB gamut. */
export function convertLinearRgbToHex({ r, g, b }) {
  return convertRgbToHex({
    r: encodeGamma(r) * 255,
    g: encodeGamma(g) * 255,
    b: encodeGamma(b) * 255
  });
}
