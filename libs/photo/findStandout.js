import { getDeltaE } from '../color/oklab';
import { findMaximum } from './findMaximum';
import { listBinColors } from './histogram';

const STANDOUT_DELTA_E = 15;
const SIMILAR_DELTA_E = 5;
const MIN_SIMILAR_PIXEL_COUNT = 3;

function getSquaredChroma({ a, b }) {
  return a * a + b * b;
}

// Similar pixels can lie on both sides of a bin boundary, so neighboring bins count too.
function hasSimilarPixels(candidate, bins) {
  let pixelCount = 0;
  return bins.some((bin) => {
    if (getDeltaE(candidate, bin) <= SIMILAR_DELTA_E) pixelCount += bin.pixelCount;
    return pixelCount >= MIN_SIMILAR_PIXEL_COUNT;
  });
}

/**
 * Returns the OKLab pixel with the highest chroma that is more than STANDOUT_DELTA_E from every
 * cluster center, or null. The search selects a bin first, then a pixel of that bin. A color with
 * fewer than MIN_SIMILAR_PIXEL_COUNT pixels is noise.
 */
export function findStandout(bins, clusters) {
  const isDistant = (color, cluster) => getDeltaE(color, cluster.center) > STANDOUT_DELTA_E;
  const isOutlier = (color) => clusters.every((cluster) => isDistant(color, cluster));

  const standoutBin = clusters
    .flatMap((cluster) => cluster.bins.filter((bin) => isDistant(bin, cluster)))
    .sort((first, second) => getSquaredChroma(second) - getSquaredChroma(first))
    .find((bin) => isOutlier(bin) && hasSimilarPixels(bin, bins));
  if (!standoutBin) return null;
  return findMaximum(listBinColors(standoutBin).filter(isOutlier), getSquaredChroma);
}
