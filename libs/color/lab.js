// CIELAB as `{ l, a, b }` with `l` in 0..100 and the D50 white point, as Adobe's apps and CSS use it.
// Constants and Bradford-adapted matrices: CSS Color Module Level 4.
import { convertHexToLinearRgb, convertLinearRgbToHex } from './linearRgb';

const WHITE_X = 0.3457 / 0.3585;
const WHITE_Z = (1 - 0.3457 - 0.3585) / 0.3585;
const EPSILON = 216 / 24389;
const KAPPA = 24389 / 27;

function compressComponent(value) {
  return value > EPSILON ? Math.cbrt(value) : (KAPPA * value + 16) / 116;
}

function expandComponent(value) {
  return value ** 3 > EPSILON ? value ** 3 : (116 * value - 16) / KAPPA;
}

export function convertHexToLab(hex) {
  const { r, g, b } = convertHexToLinearRgb(hex);
  const x = compressComponent((0.4360657 * r + 0.3851515 * g + 0.1430785 * b) / WHITE_X);
  const y = compressComponent(0.2224932 * r + 0.716887 * g + 0.0606198 * b);
  const z = compressComponent((0.0139239 * r + 0.0970813 * g + 0.7140994 * b) / WHITE_Z);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

/** Clips colors that are outside the sRGB gamut. */
export function convertLabToHex({ l, a, b }) {
  const compressedY = (l + 16) / 116;
  const x = expandComponent(compressedY + a / 500) * WHITE_X;
  const y = expandComponent(compressedY);
  const z = expandComponent(compressedY - b / 200) * WHITE_Z;
  return convertLinearRgbToHex({
    r: 3.134136 * x - 1.6173863 * y - 0.4906619 * z,
    g: -0.9787955 * x + 1.9162546 * y + 0.0334427 * z,
    b: 0.0719554 * x - 0.2289768 * y + 1.4053861 * z
  });
}
