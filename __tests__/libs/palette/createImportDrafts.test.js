import * as fc from 'fast-check';
import { createImportDrafts, getFileTitle } from '../../../libs/palette/createImportDrafts';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';
import { LONGEST_NAME } from '../../support/drafts';

const BLACK = { hex: '#000000', name: null };

function createGroup(name, colorCount) {
  return { name, colors: Array(colorCount).fill(BLACK) };
}

const listNames = (drafts) => drafts.map((draft) => draft.name);

test.each([
  [10, [10]],
  [11, [6, 5]],
  [21, [7, 7, 7]],
  [30, [10, 10, 10]]
])('splits %i colors into %j', (colorCount, expected) => {
  const drafts = createImportDrafts([createGroup('Nord', colorCount)], 'File');
  expect(drafts.map((draft) => draft.colors.length)).toEqual(expected);
});

test('keeps every color in order', () => {
  assertProperty(fc.array(hexArbitrary, { maxLength: 100, size: 'max' }), (hexes) => {
    const colors = hexes.map((hex) => ({ hex, name: null }));
    const drafts = createImportDrafts([{ name: null, colors }], 'File');
    expect(drafts.flatMap((draft) => draft.colors)).toEqual(colors);
  });
});

test('numbers only the drafts that share a name', () => {
  const drafts = createImportDrafts([createGroup('Nord', 16), createGroup(null, 2)], 'File');
  expect(listNames(drafts)).toEqual(['Nord 1', 'Nord 2', 'File']);
});

test('shortens a 60-character name to fit its number', () => {
  const [draft] = createImportDrafts([createGroup(LONGEST_NAME, 11)], 'File');
  expect(draft.name).toBe(`${LONGEST_NAME.slice(0, 58)} 1`);
});

test('merges one-color groups, and names each color after its group', () => {
  const drafts = createImportDrafts([createGroup('Ink', 1), createGroup('Coal', 1)], 'File');
  expect(drafts).toMatchObject([{ name: 'File', colors: [{ name: 'Ink' }, { name: 'Coal' }] }]);
});

test('marks only the drafts with a CMYK color as approximate', () => {
  const printGroup = { name: 'Print', colors: [BLACK, { ...BLACK, isApproximate: true }] };
  const drafts = createImportDrafts([createGroup('Web', 2), printGroup], 'File');
  expect(drafts.map((draft) => draft.isApproximate)).toEqual([false, true]);
});

test.each([
  ['Brand v1.2.ase', 'Brand v1.2'],
  ['colors', 'colors'],
  [undefined, '']
])('the title of the file %j is %j', (fileName, expected) => {
  expect(getFileTitle(fileName)).toBe(expected);
});
