import { MIN_ALPHA } from '../../constants/photo';
import { convertHexToOklab, convertOklabToHex } from '../color/oklab';
import { fillDistinctColors } from './distinctColors';
import { findStandout } from './findStandout';
import { createHistogram } from './histogram';
import { clusterBins } from './kMeans';
import { PhotoError } from './PhotoError';

function listCenters(clusters) {
  return clusters.map((cluster) => cluster.center);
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

  const clusters = clusterBins(bins, colorCount - 1);
  const standout = findStandout(bins, clusters);
  const colors = standout
    ? [...listCenters(clusters), standout]
    : listCenters(clusterBins(bins, colorCount, clusters));

  return fillDistinctColors(colors.map(convertOklabToHex), colorCount).sort(
    (first, second) => convertHexToOklab(first).l - convertHexToOklab(second).l
  );
}
