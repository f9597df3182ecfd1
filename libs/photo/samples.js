// A sample is `{ hex, name, point, isPinned }`. It is pinned once the user has dragged or saved it.
// A `photo` argument is `{ pixels, windowAverages }`.
import { listHexes } from '../color/hex';
import { getHexDeltaE } from '../color/oklab';
import { findMostDistinctColor } from './distinctColors';
import { extractColors } from './extractColors';
import { placePoints } from './placePoints';
import { readColor } from './windowAverages';

// Covers the difference between the original photo and its stored JPEG.
const RESTORE_TOLERANCE_DELTA_E = 4;

function createSample(hex, point) {
  return { hex, name: null, point, isPinned: false };
}

export function extractSamples(photo, sampleCount) {
  const hexes = extractColors(photo.pixels, sampleCount);
  const points = placePoints(photo.windowAverages, hexes);
  return hexes.map((hex, index) => createSample(hex, points[index]));
}

/** Moves a sample to `point` and re-samples it. Over a transparent area it keeps its color. */
export function moveSample(photo, samples, movedIndex, point) {
  return samples.map((sample, index) => {
    if (index !== movedIndex) return sample;
    const hex = readColor(photo.windowAverages, point) ?? sample.hex;
    return { ...sample, hex, point, isPinned: true };
  });
}

/** Extracts one more color. When a sample is pinned, the existing samples do not change. */
export function addSample(photo, samples) {
  const sampleCount = samples.length + 1;
  if (!samples.some((sample) => sample.isPinned)) return extractSamples(photo, sampleCount);

  const hexes = samples.map((sample) => sample.hex);
  const points = samples.map((sample) => sample.point);
  const hex = findMostDistinctColor(extractColors(photo.pixels, sampleCount), hexes);
  const [point] = placePoints(photo.windowAverages, [hex], points);
  return [...samples, createSample(hex, point)];
}

/** Extracts one color fewer. When a sample is pinned, removes the last one, unpinned if possible. */
export function removeSample(photo, samples) {
  if (!samples.some((sample) => sample.isPinned)) return extractSamples(photo, samples.length - 1);

  const removedSample = samples.findLast((sample) => !sample.isPinned) ?? samples.at(-1);
  return samples.filter((sample) => sample !== removedSample);
}

/**
 * Returns the samples of a saved palette, whose colors may have been edited since its points were
 * placed. A color keeps its saved point unless another window matches it much better.
 */
export function restoreSamples({ windowAverages }, { colors, samplePoints }) {
  const hexes = listHexes(colors);
  const bestPoints = placePoints(windowAverages, hexes, samplePoints);

  function getMismatch(hex, point) {
    const windowHex = readColor(windowAverages, point);
    return windowHex ? getHexDeltaE(hex, windowHex) : Infinity;
  }

  return colors.map(({ hex, name }, index) => {
    const maxMismatch = getMismatch(hex, bestPoints[index]) + RESTORE_TOLERANCE_DELTA_E;
    const savedPoint = samplePoints[index];
    const isStillMatching = savedPoint && getMismatch(hex, savedPoint) <= maxMismatch;
    return { hex, name, point: isStillMatching ? savedPoint : bestPoints[index], isPinned: true };
  });
}

/** Returns a palette draft without a name. */
export function convertSamplesToDraft(samples, photoId) {
  return {
    kind: 'photo',
    photoId,
    colors: samples.map(({ hex, name }) => ({ hex, name })),
    samplePoints: samples.map((sample) => sample.point)
  };
}
