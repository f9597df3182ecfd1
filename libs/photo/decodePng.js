import UPNG from '@pdf-lib/upng';
import { convertLinearDisplayP3ToRgb } from '../color/displayP3';
import { LINEAR_BY_CHANNEL } from '../color/linearRgb';
import { isDisplayP3Png } from './pngColorSpace';

function convertDisplayP3Pixels(data) {
  for (let offset = 0, byteCount = data.length; offset < byteCount; offset += 4) {
    const { r, g, b } = convertLinearDisplayP3ToRgb({
      r: LINEAR_BY_CHANNEL[data[offset]],
      g: LINEAR_BY_CHANNEL[data[offset + 1]],
      b: LINEAR_BY_CHANNEL[data[offset + 2]]
    });
    data[offset] = r;
    data[offset + 1] = g;
    data[offset + 2] = b;
  }
}

/**
 * Returns `{ data, width, height }` with `data` as 8-bit sRGB RGBA. iPhones with a wide-gamut screen
 * write 16-bit Display P3 files.
 */
export function decodePng(bytes) {
  const png = UPNG.decode(bytes);
  const data = new Uint8Array(UPNG.toRGBA8(png)[0]);
  if (isDisplayP3Png(bytes)) convertDisplayP3Pixels(data);
  return { data, width: png.width, height: png.height };
}
