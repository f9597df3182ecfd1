// Weighted k-means over histogram bins. A cluster is `{ bins, center }`, with `center` in OKLab.
import { findMaximum } from './findMaximum';

// Seeding by variance splits starts so near the optimum that more iterations gain under 1%.
const ITERATION_COUNT = 2;

function createCluster(bins) {
  let pixelCount = 0;
  let sumL = 0;
  let sumA = 0;
  let sumB = 0;
  for (let index = 0; index < bins.length; index += 1) {
    const { l, a, b, pixelCount: weight } = bins[index];
    pixelCount += weight;
    sumL += l * weight;
    sumA += a * weight;
    sumB += b * weight;
  }
  return { bins, center: { l: sumL / pixelCount, a: sumA / pixelCount, b: sumB / pixelCount } };
}

function createClusters(binGroups) {
  return binGroups.filter((bins) => bins.length > 0).map(createCluster);
}

export function listCenters(clusters) {
  return clusters.map((cluster) => cluster.center);
}

/** Returns the axis along which `cluster` has the largest sum of squared errors, and that sum. */
function measureSpread(cluster) {
  const { bins, center } = cluster;
  let errorL = 0;
  let errorA = 0;
  let errorB = 0;
  for (let index = 0; index < bins.length; index += 1) {
    const { l, a, b, pixelCount } = bins[index];
    const deltaL = l - center.l;
    const deltaA = a - center.a;
    const deltaB = b - center.b;
    errorL += deltaL * deltaL * pixelCount;
    errorA += deltaA * deltaA * pixelCount;
    errorB += deltaB * deltaB * pixelCount;
  }
  const error = Math.max(errorL, errorA, errorB);
  if (error === errorL) return { cluster, axis: 'l', error };
  return { cluster, axis: error === errorA ? 'a' : 'b', error };
}

/** Splits the cluster with the most variance at its center, up to `clusterCount` clusters. */
function splitClusters(clusters, clusterCount) {
  const spreads = clusters.map(measureSpread);
  for (let count = clusters.length; count < clusterCount; count += 1) {
    const widest = findMaximum(spreads, (spread) => spread.error);
    const { cluster, axis } = widest;
    const threshold = cluster.center[axis];
    const halves = [[], []];
    for (const bin of cluster.bins) halves[bin[axis] < threshold ? 0 : 1].push(bin);
    spreads.splice(spreads.indexOf(widest), 1, ...createClusters(halves).map(measureSpread));
  }
  return spreads.map((spread) => spread.cluster);
}

/** One iteration of Lloyd's algorithm. The distance is inlined because Hermes has no JIT compiler. */
function reassignBins(bins, centers) {
  const centerCount = centers.length;
  const binGroups = centers.map(() => []);
  for (let binIndex = 0; binIndex < bins.length; binIndex += 1) {
    const bin = bins[binIndex];
    const { l, a, b } = bin;
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < centerCount; index += 1) {
      const center = centers[index];
      const deltaL = l - center.l;
      let distance = deltaL * deltaL;
      if (distance >= nearestDistance) continue;
      const deltaA = a - center.a;
      const deltaB = b - center.b;
      distance += deltaA * deltaA + deltaB * deltaB;
      if (distance < nearestDistance) {
        nearestIndex = index;
        nearestDistance = distance;
      }
    }
    binGroups[nearestIndex].push(bin);
  }
  return createClusters(binGroups);
}

/** Returns at most `clusterCount` clusters. Nothing is random, so the result is deterministic. */
export function clusterBins(bins, clusterCount) {
  let clusters = splitClusters([createCluster(bins)], clusterCount);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    clusters = reassignBins(bins, listCenters(clusters));
  }
  return clusters;
}

/** Extends the result of clusterBins to `clusterCount` clusters, for less than a second run costs. */
export function extendClusters(bins, clusters, clusterCount) {
  return reassignBins(bins, listCenters(splitClusters(clusters, clusterCount)));
}

/**
 * Returns `cluster` without the bins that are nearer to `color` than to its center. Its center only
 * moves away from `color`.
 */
export function excludeColor(cluster, color) {
  return reassignBins(cluster.bins, [cluster.center, color])[0];
}
