import { LINEAR_BY_CHANNEL } from '../color/linearRgb';
import { convertLinearRgbToOklab } from '../color/oklab';
import { packPixels } from './packPixels';

// A bin's key is the high 4 bits of red, green and blue.
const KEY_COUNT = 4096;
// The pixels of a bin are so alike that this many, evenly spaced, give its mean within about 1/255.
const MAX_AVERAGED_COUNT = 24;

function convertChannelsToOklab(red, green, blue) {
  return convertLinearRgbToOklab({
    r: LINEAR_BY_CHANNEL[red],
    g: LINEAR_BY_CHANNEL[green],
    b: LINEAR_BY_CHANNEL[blue]
  });
}

function createBin(pixels) {
  const pixelCount = pixels.length;
  const stride = Math.ceil(pixelCount / MAX_AVERAGED_COUNT);
  const averagedCount = Math.ceil(pixelCount / stride);
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  for (let index = 0; index < pixelCount; index += stride) {
    const pixel = pixels[index];
    redSum += pixel & 255;
    greenSum += (pixel >> 8) & 255;
    blueSum += (pixel >> 16) & 255;
  }
  const { l, a, b } = convertChannelsToOklab(
    Math.round(redSum / averagedCount),
    Math.round(greenSum / averagedCount),
    Math.round(blueSum / averagedCount)
  );
  return { l, a, b, pixelCount, pixels };
}

/**
 * Groups the opaque pixels of RGBA `data` into a few hundred bins, so that clustering does not visit
 * each pixel. A bin is the mean of its pixels as an OKLab color, with `pixelCount` and `pixels`.
 */
export function createHistogram(data) {
  const pixels = packPixels(data);
  const groupsByKey = new Array(KEY_COUNT);
  const groups = [];
  for (let index = 0, pixelCount = pixels.length; index < pixelCount; index += 1) {
    const pixel = pixels[index];
    // The sign bit is the high bit of alpha, so this skips an alpha under 128.
    if (pixel >= 0) continue;
    const highBits = pixel & 0xf0f0f0;
    const key = ((highBits >> 4) | (highBits >> 16)) & 0xfff;
    const group = groupsByKey[key];
    if (group) {
      group.push(pixel);
    } else {
      groupsByKey[key] = [pixel];
      groups.push(groupsByKey[key]);
    }
  }
  return groups.map(createBin);
}

/** Returns the distinct OKLab colors of the pixels in `bin`. */
export function listBinColors(bin) {
  return [...new Set(bin.pixels)].map((pixel) =>
    convertChannelsToOklab(pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255)
  );
}
