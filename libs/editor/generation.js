// One result of Generate: `{ baseColor, harmony, rows: [{ hex, hueOffset, isBase, isLocked }] }`.
import { generateHarmonyRows } from '../color/harmony';

/** Starts with no locks: a color of another base or harmony would not be at its row's offset. */
export function createGeneration(baseColor, harmony) {
  const rows = generateHarmonyRows({ baseColor, harmony });
  return { baseColor, harmony, rows: rows.map((row) => ({ ...row, isLocked: false })) };
}

export function setBaseColor(generation, baseColor) {
  if (baseColor === generation.baseColor) return generation;
  return createGeneration(baseColor, generation.harmony);
}

export function setHarmony(generation, harmony) {
  if (harmony === generation.harmony) return generation;
  return createGeneration(generation.baseColor, harmony);
}

export function canRegenerate(generation) {
  return generation.rows.some((row) => !row.isBase && !row.isLocked);
}

export function regenerateRows(generation, seed) {
  const { baseColor, harmony } = generation;
  const lockedHexes = generation.rows.map((row) => (row.isLocked ? row.hex : null));
  const rows = generateHarmonyRows({ baseColor, harmony, seed, lockedHexes });
  return { ...generation, rows: rows.map((row, index) => ({ ...generation.rows[index], ...row })) };
}

export function toggleRowLock(generation, rowIndex) {
  const rows = generation.rows.map((row, index) =>
    index === rowIndex ? { ...row, isLocked: !row.isLocked } : row
  );
  return { ...generation, rows };
}
