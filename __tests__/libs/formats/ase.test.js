import aseUtil from 'ase-util';
import * as fc from 'fast-check';
import { encodeAse } from '../../../libs/formats/ase';
import { HARBOR, createPaletteWithNames, paletteArbitrary } from '../../support/exportPalettes';

function readGroups(palette) {
  return aseUtil.read(Buffer.from(encodeAse(palette))).map((group) => ({
    name: group.name,
    colors: group.entries.map((entry) => ({ hex: `#${entry.color.hex}`, name: entry.name }))
  }));
}

function readColorNames(colorNames) {
  const [group] = readGroups(createPaletteWithNames('Names', colorNames));
  return group.colors.map((color) => color.name);
}

test('writes the header, a group start, one RGB entry per color and a group end', () => {
  const colors = [
    { hex: '#FF0000', name: 'R' },
    { hex: '#0000FF', name: 'B' }
  ];
  const expectedBlocks = [
    '41534546 0001 0000 00000004',
    'c001 00000006 0002 0041 0000',
    '0001 00000018 0002 0052 0000 52474220 3f800000 00000000 00000000 0002',
    '0001 00000018 0002 0042 0000 52474220 00000000 00000000 3f800000 0002',
    'c002 00000000'
  ];

  const bytes = encodeAse({ name: 'A', colors });

  expect(Buffer.from(bytes).toString('hex')).toBe(expectedBlocks.join('').replaceAll(' ', ''));
});

test('returns a Uint8Array', () => {
  expect(encodeAse(HARBOR)).toBeInstanceOf(Uint8Array);
});

test('ase-util reads back every name and color', () => {
  const property = fc.property(paletteArbitrary, (palette) => {
    expect(readGroups(palette)).toEqual([palette]);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('names unnamed colors from the dictionary', () => {
  expect(readColorNames([null, null])).toEqual(['Black', 'Black 2']);
});

test('numbers a repeated name without taking the name of another color', () => {
  expect(readColorNames(['Red', 'red', 'Red 2'])).toEqual(['Red', 'red 3', 'Red 2']);
});

test('keeps a numbered name within 60 characters', () => {
  const longName = 'x'.repeat(60);
  expect(readColorNames([longName, longName])).toEqual([longName, `${'x'.repeat(58)} 2`]);
});
