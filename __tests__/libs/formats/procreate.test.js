import * as fc from 'fast-check';
import JSZip from 'jszip';
import { readSwatchesFile } from 'procreate-swatches';
import { convertRgbToHex } from '../../../libs/color/hex';
import { convertHexToOklch } from '../../../libs/color/oklch';
import { encodeProcreate } from '../../../libs/formats/procreate';
import { HARBOR, paletteArbitrary } from '../../support/exportPalettes';

const ZIP_METHOD_OFFSET = 8;
const ZIP_METHOD_DEFLATE = 8;

async function readPalette(bytes) {
  const { name, colors } = await readSwatchesFile(bytes, 'rgb');
  const hexes = colors.map((entry) => {
    if (entry === null) return null;
    const [[r, g, b]] = entry;
    return convertRgbToHex({ r, g, b });
  });
  return { name, hexes };
}

test('is a DEFLATE zip with Swatches.json as its only entry', async () => {
  const bytes = await encodeProcreate(HARBOR);

  expect(bytes[ZIP_METHOD_OFFSET]).toBe(ZIP_METHOD_DEFLATE);
  expect(Object.keys((await JSZip.loadAsync(bytes)).files)).toEqual(['Swatches.json']);
});

test('writes unrounded HSB swatches, padded to 30 with null', async () => {
  const palette = { name: 'Pair', colors: [{ hex: '#00FF00' }, { hex: '#808080' }] };

  const zip = await JSZip.loadAsync(await encodeProcreate(palette));

  const swatches = [
    { hue: 1 / 3, saturation: 1, brightness: 1, alpha: 1, colorSpace: 0 },
    { hue: 0, saturation: 0, brightness: 128 / 255, alpha: 1, colorSpace: 0 },
    ...Array(28).fill(null)
  ];
  const json = await zip.file('Swatches.json').async('string');
  expect(JSON.parse(json)).toEqual([{ name: 'Pair', swatches }]);
});

test('procreate-swatches reads back the name and every color', async () => {
  const property = fc.asyncProperty(paletteArbitrary, async (palette) => {
    const { name, hexes } = await readPalette(await encodeProcreate(palette));
    expect(name).toBe(palette.name);
    expect(hexes.filter(Boolean)).toEqual(palette.colors.map((color) => color.hex));
  });
  await fc.assert(property, { seed: 1 });
});

describe('with tints and shades', () => {
  test.each([0, 1])(
    'puts a lighter and a darker color of one hue under color %i',
    async (index) => {
      const { hexes } = await readPalette(
        await encodeProcreate(HARBOR, { hasTintsAndShades: true })
      );

      const [color, tint, shade] = [0, 10, 20].map((row) => convertHexToOklch(hexes[row + index]));
      expect(tint.l).toBeGreaterThan(color.l);
      expect(shade.l).toBeLessThan(color.l);
      expect(Math.abs(tint.h - color.h)).toBeLessThan(3);
      expect(Math.abs(shade.h - color.h)).toBeLessThan(3);
    }
  );

  test('leaves the unused columns empty', async () => {
    const { hexes } = await readPalette(await encodeProcreate(HARBOR, { hasTintsAndShades: true }));

    const usedIndexes = [...hexes.keys()].filter((index) => hexes[index] !== null);
    expect(usedIndexes).toEqual([0, 1, 10, 11, 20, 21]);
    expect(hexes).toHaveLength(30);
  });
});
