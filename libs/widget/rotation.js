// A widget's position is the `{ id, rank }` of the palette that it shows. `palettes` is a source of
// the snapshot, in ascending rank. Rotation.swift and Rotation.kt implement the same rule.

function findCurrentIndex(palettes, position) {
  if (!position) return 0;
  const index = palettes.findIndex(({ id }) => id === position.id);
  if (index >= 0) return index;
  // The palette left the source. Its successor keeps the cycle from repeating early.
  const successorIndex = palettes.findIndex(({ rank }) => rank > position.rank);
  return Math.max(successorIndex, 0);
}

/** Returns the palette `stepCount` steps after `position`, or null for an empty source. */
export function selectPalette(palettes, position, stepCount = 0) {
  if (palettes.length === 0) return null;
  return palettes[(findCurrentIndex(palettes, position) + stepCount) % palettes.length];
}
