import { selectPalette } from '../../../libs/widget/rotation';

function createSource(paletteCount) {
  return Array.from({ length: paletteCount }, (_, index) => ({
    id: `p${index}`,
    rank: index * 10
  }));
}

function listShownIds(palettes, stepCount) {
  let position = null;
  return Array.from({ length: stepCount }, () => {
    position = selectPalette(palettes, position, 1);
    return position.id;
  });
}

test('an empty source has no palette', () => {
  expect(selectPalette([], { id: 'p0', rank: 0 }, 1)).toBeNull();
});

test.each([
  ['a redraw keeps the palette', { id: 'p1', rank: 10 }, 0, 'p1'],
  ['a step shows the next palette', { id: 'p1', rank: 10 }, 1, 'p2'],
  ['a step from the last palette shows the first', { id: 'p2', rank: 20 }, 1, 'p0'],
  ['a deleted palette moves on to its successor', { id: 'deleted', rank: 15 }, 0, 'p2'],
  ['a deleted last palette moves on to the first', { id: 'deleted', rank: 25 }, 0, 'p0']
])('%s', (_, position, stepCount, expectedId) => {
  expect(selectPalette(createSource(3), position, stepCount).id).toBe(expectedId);
});

test('a source of one palette keeps showing it', () => {
  expect(listShownIds(createSource(1), 2)).toEqual(['p0', 'p0']);
});

test('palettes of equal rank are all shown', () => {
  const palettes = createSource(3).map((palette) => ({ ...palette, rank: 7 }));
  expect(listShownIds(palettes, 3)).toEqual(['p1', 'p2', 'p0']);
});

test.each([11, 12, 500])('a source of %i palettes repeats none of the last 10', (paletteCount) => {
  const ids = listShownIds(createSource(paletteCount), paletteCount * 3);
  const repeatedIds = ids.filter((id, index) =>
    ids.slice(Math.max(index - 10, 0), index).includes(id)
  );
  expect(repeatedIds).toEqual([]);
});
