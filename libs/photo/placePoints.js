import { MIN_ALPHA } from '../../constants/photo';
import { convertHexToRgb } from '../color/hex';
import { clamp } from '../math';
import { findMaximum } from './findMaximum';

// A marker's diameter, as a fraction of the image's longest side.
const MARKER_FRACTION = 0.12;
// Penalties are distances in 8-bit RGB. They are too small to see, so they only decide between
// windows that match equally well.
const EDGE_PENALTY = 3;
const OVERLAP_PENALTY = 6;
const MAX_COMPARED_TIE_COUNT = 500;

/** Returns a penalty per pixel for a marker that would cross the edge or cover one of `points`. */
function computePenalties({ width, height }, points) {
  const penalties = new Uint8Array(width * height).fill(EDGE_PENALTY);
  const markerSize = Math.max(width, height) * MARKER_FRACTION;

  function fillRectangle(penalty, { x, y }, halfWidth, halfHeight) {
    const left = clamp(Math.round(x * width - halfWidth), 0, width);
    const right = clamp(Math.round(x * width + halfWidth), 0, width);
    const top = clamp(Math.round(y * height - halfHeight), 0, height);
    const bottom = clamp(Math.round(y * height + halfHeight), 0, height);
    for (let row = top; row < bottom; row += 1) {
      penalties.fill(penalty, row * width + left, row * width + right);
    }
  }

  fillRectangle(0, { x: 0.5, y: 0.5 }, (width - markerSize) / 2, (height - markerSize) / 2);
  for (const point of points) fillRectangle(OVERLAP_PENALTY, point, markerSize, markerSize);
  return penalties;
}

/** Returns the pixel indexes of all the windows that tie for the best match with `hex`. */
function findBestWindows({ data }, hex, penalties) {
  const { r, g, b } = convertHexToRgb(hex);
  let bestIndexes = [];
  let bestCost = Infinity;
  let maxChannelDelta = 255;
  for (let offset = 0, byteCount = data.length; offset < byteCount; offset += 4) {
    // One channel rules out most windows.
    const deltaR = data[offset] - r;
    if (deltaR > maxChannelDelta || deltaR < -maxChannelDelta) continue;
    if (data[offset + 3] < MIN_ALPHA) continue;

    const deltaG = data[offset + 1] - g;
    const deltaB = data[offset + 2] - b;
    const index = offset >> 2;
    const cost = Math.sqrt(deltaR * deltaR + deltaG * deltaG + deltaB * deltaB) + penalties[index];
    if (cost < bestCost) {
      bestIndexes = [index];
      bestCost = cost;
      maxChannelDelta = Math.floor(cost);
    } else if (cost === bestCost) {
      bestIndexes.push(index);
    }
  }
  return bestIndexes;
}

function convertIndexToPoint({ width, height }, index) {
  return { x: ((index % width) + 0.5) / width, y: (Math.floor(index / width) + 0.5) / height };
}

/** Selects the middle of a flat area, in which every window ties. */
function findCentralPoint(image, pixelIndexes) {
  const stride = Math.ceil(pixelIndexes.length / MAX_COMPARED_TIE_COUNT);
  const points = [];
  for (let index = 0; index < pixelIndexes.length; index += stride) {
    points.push(convertIndexToPoint(image, pixelIndexes[index]));
  }
  const meanX = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const meanY = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  return findMaximum(points, ({ x, y }) => -Math.hypot(x - meanX, y - meanY));
}

/**
 * Returns, for each of `hexes`, the center `{ x, y }` (0..1 fractions) of the window in
 * `windowAverages` that best matches it. Among equal matches, a point avoids the edges, the other
 * points and `existingPoints`.
 */
export function placePoints(windowAverages, hexes, existingPoints = []) {
  const points = [];
  for (const hex of hexes) {
    const penalties = computePenalties(windowAverages, [...existingPoints, ...points]);
    points.push(findCentralPoint(windowAverages, findBestWindows(windowAverages, hex, penalties)));
  }
  return points;
}
