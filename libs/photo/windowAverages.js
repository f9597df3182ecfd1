import { MIN_ALPHA, WINDOW_RADIUS } from '../../constants/photo';
import { convertRgbToHex } from '../color/hex';
import { clamp } from '../math';
import { packPixels } from './packPixels';

// The sum of a channel over 25 pixels fits 16 bits, so one integer holds two sums: red below blue,
// and green below the count of opaque pixels.
const RED_BLUE_MASK = 0x00ff00ff;
const COUNT_UNIT = 0x10000;

/** Adds the opaque pixels of a row to the column sums (`sign` 1), or subtracts them (`sign` -1). */
function accumulateRow({ redBlueSums, greenCountSums }, rowPixels, sign) {
  for (let column = 0, width = rowPixels.length; column < width; column += 1) {
    const pixel = rowPixels[column];
    if (pixel >>> 24 < MIN_ALPHA) continue;
    redBlueSums[column] += sign * (pixel & RED_BLUE_MASK);
    greenCountSums[column] += sign * (((pixel >> 8) & 255) + COUNT_UNIT);
  }
}

/** Slides a window along the column sums and writes each average to the RGBA `outputRow`. */
function writeRowAverages({ redBlueSums, greenCountSums }, outputRow) {
  let redBlue = 0;
  let greenCount = 0;
  for (let column = -WINDOW_RADIUS, width = redBlueSums.length; column < width; column += 1) {
    if (column + WINDOW_RADIUS < width) {
      redBlue += redBlueSums[column + WINDOW_RADIUS];
      greenCount += greenCountSums[column + WINDOW_RADIUS];
    }
    const pixelCount = greenCount >> 16;
    if (column >= 0 && pixelCount > 0) {
      const offset = column * 4;
      outputRow[offset] = (redBlue & 0xffff) / pixelCount;
      outputRow[offset + 1] = (greenCount & 0xffff) / pixelCount;
      outputRow[offset + 2] = (redBlue >> 16) / pixelCount;
      outputRow[offset + 3] = 255;
    }
    if (column >= WINDOW_RADIUS) {
      redBlue -= redBlueSums[column - WINDOW_RADIUS];
      greenCount -= greenCountSums[column - WINDOW_RADIUS];
    }
  }
}

/**
 * Returns an image in which each pixel is the average of the opaque pixels in the 5x5 window around
 * it. Windows are clipped at the edges. A window without an opaque pixel is transparent.
 */
export function computeWindowAverages({ data, width, height }) {
  const pixels = packPixels(data);
  const getRowPixels = (row) => pixels.subarray(row * width, (row + 1) * width);
  const sums = { redBlueSums: new Array(width).fill(0), greenCountSums: new Array(width).fill(0) };
  const averages = new Uint8ClampedArray(data.length);
  for (let row = -WINDOW_RADIUS; row < height; row += 1) {
    if (row + WINDOW_RADIUS < height) accumulateRow(sums, getRowPixels(row + WINDOW_RADIUS), 1);
    if (row >= 0) writeRowAverages(sums, averages.subarray(row * width * 4));
    if (row >= WINDOW_RADIUS) accumulateRow(sums, getRowPixels(row - WINDOW_RADIUS), -1);
  }
  return { data: averages, width, height };
}

/** Returns the hex color at a point given in 0..1 fractions, or null where it is transparent. */
export function readColor({ data, width, height }, { x, y }) {
  const column = clamp(Math.floor(x * width), 0, width - 1);
  const row = clamp(Math.floor(y * height), 0, height - 1);
  const offset = (row * width + column) * 4;
  if (data[offset + 3] < MIN_ALPHA) return null;
  return convertRgbToHex({ r: data[offset], g: data[offset + 1], b: data[offset + 2] });
}
