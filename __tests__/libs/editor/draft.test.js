import {
  addRow,
  applyDraft,
  createDraft,
  isDraftChanged,
  moveRow,
  recolorRow,
  removeRow,
  renameRow
} from '../../../libs/editor/draft';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

const POINTS = [
  { x: 0.1, y: 0.1 },
  { x: 0.2, y: 0.2 },
  { x: 0.3, y: 0.3 }
];
const PALETTE = {
  name: 'Signal',
  kind: 'photo',
  colors: [
    { hex: '#FF0000', name: 'Stop' },
    { hex: '#00FF00', name: null },
    { hex: '#FF0000', name: null }
  ],
  samplePoints: POINTS
};
const DRAFT = createDraft(PALETTE);

function listHexes(draft) {
  return draft.rows.map((row) => row.hex);
}

function addRows(draft, rowCount) {
  return rowCount === 0 ? draft : addRows(addRow(draft), rowCount - 1);
}

test('recoloring one of two identical colors leaves the other', () => {
  expect(listHexes(recolorRow(DRAFT, 2, '#0000FF'))).toEqual(['#FF0000', '#00FF00', '#0000FF']);
});

test('removing one of two identical colors leaves the other', () => {
  expect(listHexes(removeRow(DRAFT, 0))).toEqual(['#00FF00', '#FF0000']);
});

test('a draft keeps at least two rows', () => {
  expect(removeRow(removeRow(DRAFT, 0), 1).rows).toHaveLength(2);
});

test('a draft holds at most ten rows', () => {
  expect(addRows(DRAFT, 12).rows).toHaveLength(10);
});

test('added rows never repeat a color', () => {
  assertProperty(hexArbitrary, (hex) => {
    const draft = addRows(createDraft({ colors: [{ hex }] }), 8);

    expect(new Set(listHexes(draft)).size).toBe(10);
  });
});

test('a row added after a removal has an unused key', () => {
  expect(addRow(removeRow(DRAFT, 0)).rows.map((row) => row.key)).toEqual([1, 2, 3]);
});

test('a single color is filled up to two rows', () => {
  expect(createDraft({ colors: [{ hex: '#1E3A5F' }] }).rows).toHaveLength(2);
});

test.each([-1, 3])('a move to the out-of-range index %d changes nothing', (toIndex) => {
  expect(moveRow(DRAFT, 1, toIndex)).toBe(DRAFT);
});

test.each([
  ['a move', moveRow(DRAFT, 0, 2), [POINTS[1], POINTS[2], POINTS[0]]],
  ['a removal', removeRow(DRAFT, 1), [POINTS[0], POINTS[2]]],
  ['an addition', addRow(DRAFT), [...POINTS, { x: 0.5, y: 0.5 }]]
])('sample points stay aligned with their colors after %s', (_, draft, expected) => {
  expect(applyDraft(PALETTE, draft).samplePoints).toEqual(expected);
});

test('a palette without sample points gets none', () => {
  const palette = { ...PALETTE, kind: 'manual', samplePoints: [] };

  expect(applyDraft(palette, addRow(createDraft(palette))).samplePoints).toEqual([]);
});

test.each([
  ['manual', 'Stop'],
  ['curated', null]
])('a recolored row of a %s palette has the name %p', (kind, expected) => {
  const draft = createDraft({ ...PALETTE, kind });

  expect(recolorRow(draft, 0, '#0000FF').rows[0].name).toBe(expected);
});

test.each([
  ['  Brand   red ', 'Brand red'],
  ['   ', null]
])('renaming a row to %p stores %p', (text, expected) => {
  expect(renameRow(DRAFT, 0, text).rows[0].name).toBe(expected);
});

test.each([
  ['no edit', false, DRAFT],
  ['a move and its reverse', false, moveRow(moveRow(DRAFT, 0, 1), 1, 0)],
  ['a new palette name', true, { ...DRAFT, name: 'Other' }],
  ['a new color name', true, renameRow(DRAFT, 1, 'Go')],
  ['a removal', true, removeRow(DRAFT, 2)]
])('after %s, isDraftChanged is %p', (_, expected, draft) => {
  expect(isDraftChanged(draft, PALETTE)).toBe(expected);
});
