/** Returns the first item with the highest `getScore(item)`, or null when `items` is empty. */
export function findMaximum(items, getScore) {
  let bestItem = null;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
