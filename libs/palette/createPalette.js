import { MAX_COLOR_COUNT, MIN_COLOR_COUNT } from '../../constants/palette';
import { isHex, listHexes } from '../color/hex';
import { computeMood } from './mood';
import { getNameError, normalizeName, truncateName } from './names';

/** Returns a complete palette record, with defaults for the absent fields. */
export function createPalette(fields) {
  return {
    id: fields.id,
    name: fields.name,
    colors: fields.colors,
    kind: fields.kind,
    packId: fields.packId ?? null,
    mood: fields.mood ?? null,
    harmony: fields.harmony ?? null,
    baseColor: fields.baseColor ?? null,
    photoId: fields.photoId ?? null,
    samplePoints: fields.samplePoints ?? [],
    ownerId: null,
    createdAt: fields.createdAt ?? null,
    updatedAt: fields.updatedAt ?? null,
    deleted: false,
    syncState: 'local'
  };
}

function normalizeColor(color) {
  const hex = color.hex.toUpperCase();
  if (!isHex(hex)) throw new RangeError(`hex must match #RRGGBB, received "${color.hex}"`);
  return { hex, name: truncateName(color.name ?? '') || null };
}

/**
 * Validates `draft` and returns the user palette to store. A draft without an id gets one from
 * `createId`. So does a curated draft, which becomes a manual copy.
 */
export function createUserPalette(draft, createId) {
  const nameError = getNameError(draft.name);
  if (nameError) throw new RangeError(`name is invalid: ${nameError}`);
  const colorCount = draft.colors.length;
  if (colorCount < MIN_COLOR_COUNT || colorCount > MAX_COLOR_COUNT) {
    throw new RangeError(
      `colors must have ${MIN_COLOR_COUNT} to ${MAX_COLOR_COUNT} items, received ${colorCount}`
    );
  }

  const isCurated = draft.kind === 'curated';
  const colors = draft.colors.map(normalizeColor);
  return createPalette({
    id: isCurated || !draft.id ? createId() : draft.id,
    name: normalizeName(draft.name),
    colors,
    kind: isCurated ? 'manual' : draft.kind,
    mood: computeMood(listHexes(colors)),
    harmony: draft.harmony,
    baseColor: draft.baseColor,
    photoId: draft.photoId,
    samplePoints: draft.samplePoints
  });
}
