/** Returns every `[firstIndex, secondIndex]` with `firstIndex < secondIndex < count`. */
export function listIndexPairs(count) {
  const indexes = Array.from({ length: count }, (_, index) => index);
  return indexes.flatMap((first) => indexes.slice(first + 1).map((second) => [first, second]));
}
