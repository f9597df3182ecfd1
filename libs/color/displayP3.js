// Display P3 has the white point and the transfer function of sRGB. The matrix is the product of the
// P3-to-XYZ and XYZ-to-sRGB matrices of CSS Color Module Level 4.
import { decodeGamma, encodeGamma } from './linearRgb';

function encodeChannel(linearChannel) {
  if (linearChannel <= 0) return 0;
  return linearChannel >= 1 ? 255 : Math.round(encodeGamma(linearChannel) * 255);
}

/** Converts linear Display P3 channels in 0..1 to integer sRGB channels, clipped to 0..255. */
export function convertLinearDisplayP3ToRgb({ r, g, b }) {
  return {
    r: encodeChannel(1.2249401763 * r - 0.2249401763 * g),
    g: encodeChannel(-0.0420569547 * r + 1.0420569547 * g),
    b: encodeChannel(-0.0196375546 * r - 0.0786360456 * g + 1.0982736002 * b)
  };
}

/** Converts Display P3 channels in 0..1 to integer sRGB channels, clipped to 0..255. */
export function convertDisplayP3ToRgb({ r, g, b }) {
  return convertLinearDisplayP3ToRgb({ r: decodeGamma(r), g: decodeGamma(g), b: decodeGamma(b) });
}
