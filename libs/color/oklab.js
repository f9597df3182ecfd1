// OKLab as `{ l, a, b }`. Matrices: Björn Ottosson, "A perceptual color space for image processing".
import { convertHexToLinearRgb, convertLinearRgbToHex } from './linearRgb';

export function convertLinearRgbToOklab({ r, g, b }) {
  const long = Math.cbrt(0.4122214708 * r + 0.5363325363 * g + 0.0514459929 * b);
  const medium = Math.cbrt(0.2119034982 * r + 0.6806995451 * g + 0.1073969566 * b);
  const short = Math.cbrt(0.0883024619 * r + 0.2817188376 * g + 0.6299787005 * b);
  return {
    l: 0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    a: 1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    b: 0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short
  };
}

/** The result has channels outside 0..1 when the color is outside the sRGB gamut. */
export function convertOklabToLinearRgb({ l, a, b }) {
  const long = (l + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (l - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (l - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return {
    r: 4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short,
    g: -1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short,
    b: -0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short
  };
}

export function convertHexToOklab(hex) {
  return convertLinearRgbToOklab(convertHexToLinearRgb(hex));
}

export function convertOklabToHex(oklab) {
  return convertLinearRgbToHex(convertOklabToLinearRgb(oklab));
}

/** Returns ΔE: the Euclidean distance between two OKLab colors, times 100. */
export function getDeltaE(first, second) {
  const deltaL = first.l - second.l;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return Math.sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB) * 100;
}

export function getHexDeltaE(firstHex, secondHex) {
  return getDeltaE(convertHexToOklab(firstHex), convertHexToOklab(secondHex));
}
