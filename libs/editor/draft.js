// The editor's working copy of a palette: `{ name, rows }`, where a row is
// `{ key, hex, name, samplePoint, curatedColor }`. Two rows can hold the same hex, so rows are
// addressed by `key`.
import { MAX_COLOR_COUNT, MIN_COLOR_COUNT } from '../../constants/palette';
import { findDistinctColor } from '../color/findDistinctColor';
import { convertHexToOklch } from '../color/oklch';
import { truncateName } from '../palette/names';

// A color that is added to a photo palette has no position of its own in the photo.
const PHOTO_CENTER = { x: 0.5, y: 0.5 };

export function canAddRow(draft) {
  return draft.rows.length < MAX_COLOR_COUNT;
}

export function canRemoveRow(draft) {
  return draft.rows.length > MIN_COLOR_COUNT;
}

/** Appends a lightness variant of the last color that differs from every other row. */
export function addRow(draft) {
  if (!canAddRow(draft)) return draft;
  const hexes = draft.rows.map((row) => row.hex);
  const row = {
    key: Math.max(...draft.rows.map(({ key }) => key)) + 1,
    hex: findDistinctColor(convertHexToOklch(hexes.at(-1)), hexes),
    name: null,
    samplePoint: null,
    curatedColor: null
  };
  return { ...draft, rows: [...draft.rows, row] };
}

export function removeRow(draft, key) {
  if (!canRemoveRow(draft)) return draft;
  return { ...draft, rows: draft.rows.filter((row) => row.key !== key) };
}

export function moveRow(draft, fromIndex, toIndex) {
  if (!draft.rows[fromIndex] || !draft.rows[toIndex]) return draft;
  const rows = draft.rows.filter((_, index) => index !== fromIndex);
  rows.splice(toIndex, 0, draft.rows[fromIndex]);
  return { ...draft, rows };
}

function updateRow(draft, key, update) {
  return { ...draft, rows: draft.rows.map((row) => (row.key === key ? update(row) : row)) };
}

/** A name that the user gave stays. A curated name describes only its original hex. */
export function recolorRow(draft, key, hex) {
  return updateRow(draft, key, (row) => {
    if (row.curatedColor === null) return { ...row, hex };
    return { ...row, hex, name: hex === row.curatedColor.hex ? row.curatedColor.name : null };
  });
}

/** A blank `text` removes the name. */
export function renameRow(draft, key, text) {
  const name = truncateName(text) || null;
  return updateRow(draft, key, (row) => ({ ...row, name, curatedColor: null }));
}

/** A `palette` of one color gets a second row, since a palette needs two. */
export function createDraft(palette) {
  const rows = palette.colors.map(({ hex, name = null }, index) => ({
    key: index,
    hex,
    name,
    samplePoint: palette.samplePoints?.[index] ?? null,
    curatedColor: palette.kind === 'curated' ? { hex, name } : null
  }));
  const draft = { name: palette.name || null, rows };
  return rows.length < MIN_COLOR_COUNT ? addRow(draft) : draft;
}

/** Returns `palette` with the name, colors and index-aligned sample points of `draft`. */
export function applyDraft(palette, draft) {
  const hasSamplePoints = palette.samplePoints?.length > 0;
  return {
    ...palette,
    kind: palette.kind ?? 'manual',
    name: draft.name,
    colors: draft.rows.map(({ hex, name }) => ({ hex, name })),
    samplePoints: hasSamplePoints ? draft.rows.map((row) => row.samplePoint ?? PHOTO_CENTER) : []
  };
}

export function isDraftChanged(draft, palette) {
  const isRowChanged = (row, index) =>
    row.hex !== palette.colors[index].hex || row.name !== (palette.colors[index].name ?? null);
  return (
    draft.name !== palette.name ||
    draft.rows.length !== palette.colors.length ||
    draft.rows.some(isRowChanged)
  );
}
