import { MIN_ALPHA } from '../../constants/photo';
import { convertHexToOklab, convertOklabToHex } from '../color/oklab';
import { fillDistinctColors } from './distinctColors';
import { findStandout } from './findStandout';
import { createHistogram } from './histogram';
import { clusterBins, excludeColor, extendClusters, listCenters } from './kMeans';
import { PhotoError } from './PhotoError';

function findColors(bins, colorCount) {
  const clusters = clusterBins(bins, colorCount - 1);
  const standout = findStandout(bins, clusters);
  if (!standout) return listCenters(extendClusters(bins, clusters, colorCount));

  // The standout's pixels would tint their cluster with a color that is not in the photo.
  return [...listCenters(clusters.map((cluster) => excludeColor(cluster, standout))), standout];
}

/**
 * Returns exactly `colorCount` distinct hex colors of an sRGB RGBA image, from dark to light: the
 * centers of `colorCount - 1` clusters plus the standout color, or of `colorCount` clusters when no
 * color stands out. Throws a PhotoError when the image has no opaque pixel.
 */
export function extractColors({ data }, colorCount) {
  const bins = createHistogram(data);
  if (bins.length === 0) {
    throw new PhotoError('transparent', `The image has no pixel with alpha >= ${MIN_ALPHA}`);
  }

  const hexes = findColors(bins, colorCount).map(convertOklabToHex);
  return fillDistinctColors(hexes, colorCount).sort(
    (first, second) => convertHexToOklab(first).l - convertHexToOklab(second).l
  );
}
