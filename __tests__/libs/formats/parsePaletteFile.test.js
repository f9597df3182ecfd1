import * as fc from 'fast-check';
import { MAX_IMPORT_BYTE_LENGTH } from '../../../constants/import';
import { encodeAse } from '../../../libs/formats/ase';
import { CODE_FORMATS } from '../../../libs/formats/code/codeFormats';
import { parsePaletteFile } from '../../../libs/formats/parsePaletteFile';
import { encodeProcreate } from '../../../libs/formats/procreate';
import { HARBOR, paletteArbitrary } from '../../support/exportPalettes';

const BINARY_EXPORTS = [
  ['a.ase', encodeAse],
  ['a.swatches', encodeProcreate]
];
const TEXT_EXPORTS = Object.entries(CODE_FORMATS).map(([id, { encode, fileType }]) => [
  `${id}.${fileType?.extension ?? 'txt'}`,
  (palette) => Buffer.from(encode(palette))
]);

const listHexes = ({ colors }) => colors.map((color) => color.hex);

function assertAsyncProperty(...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), { seed: 1, numRuns: 200 });
}

/** Keeps at least the first byte and drops at least the last one. */
function truncateBytes(bytes, position) {
  return bytes.subarray(0, 1 + (position % (bytes.length - 1)));
}

describe('round trips', () => {
  test.each([...BINARY_EXPORTS, ...TEXT_EXPORTS])('%s keeps every color', (fileName, encode) =>
    assertAsyncProperty(paletteArbitrary, async (palette) => {
      const groups = await parsePaletteFile(fileName, await encode(palette));
      // Sorted, because JSON does not keep the order of tokens whose names are integers.
      expect(groups.flatMap(listHexes).sort()).toEqual(listHexes(palette).sort());
    })
  );

  test.each([...BINARY_EXPORTS, ...TEXT_EXPORTS].filter(([fileName]) => fileName !== 'hex.txt'))(
    '%s keeps the palette name',
    (fileName, encode) =>
      assertAsyncProperty(paletteArbitrary, async (palette) => {
        const [group] = await parsePaletteFile(fileName, await encode(palette));
        expect(group.name).toBe(palette.name);
      })
  );

  test.each(TEXT_EXPORTS)('%s keeps the order of repeated colors', async (fileName, encode) => {
    const palette = { ...HARBOR, colors: [...HARBOR.colors, ...HARBOR.colors] };
    const [group] = await parsePaletteFile(fileName, encode(palette));
    expect(listHexes(group)).toEqual(listHexes(palette));
  });

  test('ASE keeps the color names', () =>
    assertAsyncProperty(paletteArbitrary, async (palette) => {
      const [group] = await parsePaletteFile('a.ase', encodeAse(palette));
      expect(group.colors).toEqual(palette.colors);
    }));
});

describe('damaged input', () => {
  test.each(BINARY_EXPORTS)('reports a truncated %s as truncated', (fileName, encode) =>
    assertAsyncProperty(paletteArbitrary, fc.nat(), async (palette, position) => {
      const bytes = truncateBytes(await encode(palette), position);
      await expect(parsePaletteFile(fileName, bytes)).rejects.toMatchObject({ code: 'truncated' });
    })
  );

  test.each(TEXT_EXPORTS.filter(([fileName]) => !fileName.endsWith('.txt')))(
    'reads no wrong color from a truncated %s',
    (fileName, encode) =>
      assertAsyncProperty(paletteArbitrary, fc.nat(), async ({ colors }, position) => {
        const palette = { ...HARBOR, colors };
        const bytes = truncateBytes(encode(palette), position);
        const groups = await parsePaletteFile(fileName, bytes).catch(() => []);
        expect(listHexes(palette)).toEqual(expect.arrayContaining(groups.flatMap(listHexes)));
      })
  );

  test.each([...BINARY_EXPORTS, ...TEXT_EXPORTS])(
    'throws only ImportError for %s with a changed byte',
    (fileName, encode) =>
      assertAsyncProperty(fc.nat(), fc.nat(255), async (position, byte) => {
        const bytes = await encode(HARBOR);
        bytes[position % bytes.length] = byte;
        const outcome = await parsePaletteFile(fileName, bytes).then(
          () => 'parsed',
          (error) => error.name
        );
        expect(['parsed', 'ImportError']).toContain(outcome);
      })
  );
});

test('selects the parser by content when the extension is wrong', async () => {
  const [group] = await parsePaletteFile('download.bin', encodeAse(HARBOR));
  expect(group.name).toBe(HARBOR.name);
});

test.each([
  ['an empty file', 'a.ase', Buffer.alloc(0), 'empty'],
  ['a file over 5 MB', 'a.txt', Buffer.alloc(MAX_IMPORT_BYTE_LENGTH + 1), 'tooLarge'],
  ['a PNG image', 'a.png', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'unsupported'],
  ['a web page saved as .ase', 'a.ASE', Buffer.from('<p style="color: #123456">'), 'unsupported'],
  ['UTF-16 text', 'a.txt', Buffer.from('#1E3A5F', 'utf16le'), 'unsupported'],
  ['a style sheet that ends inside a rule', 'a.css', Buffer.from(':root { --a: #1e3'), 'truncated']
])('rejects %s', async (_, fileName, bytes, code) => {
  await expect(parsePaletteFile(fileName, bytes)).rejects.toMatchObject({ code });
});
