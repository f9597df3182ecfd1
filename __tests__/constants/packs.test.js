import { readdirSync } from 'node:fs';
import path from 'node:path';
import { validate as isUuid } from 'uuid';
import { PACK_FILES } from '../../constants/packs';
import { MAX_COLOR_COUNT, MIN_COLOR_COUNT, MOODS } from '../../constants/palette';
import { isHex } from '../../libs/color/hex';
import { convertHexToOklab, getDeltaE } from '../../libs/color/oklab';
import { foldText } from '../../libs/palette/foldText';
import { computeMood } from '../../libs/palette/mood';
import { getNameError, normalizeName } from '../../libs/palette/names';

const starterPacks = PACK_FILES.filter((pack) => pack.isStarter);
const thirdPartyPacks = PACK_FILES.filter((pack) => !pack.isStarter);
const allPalettes = PACK_FILES.flatMap((pack) => pack.palettes);
const starterPalettes = starterPacks
  .flatMap((pack) => pack.palettes)
  .map((palette) => ({ ...palette, oklabs: palette.colors.map(convertHexToOklab) }));

function listInvalidNames(palettes, isValid) {
  return palettes.filter((palette) => !isValid(palette)).map((palette) => palette.name);
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

function isValidName(name) {
  return getNameError(name) === null && name === normalizeName(name);
}

/** Tests whether each color of `palette` is within ΔE 3 of a color of `other`, in any order. */
function hasMatchingColors(palette, other) {
  return palette.oklabs.every((color) =>
    other.oklabs.some((otherColor) => getDeltaE(color, otherColor) <= 3)
  );
}

describe.each(PACK_FILES)('pack $id', ({ publishedAt, palettes }) => {
  test('has an ISO publication date', () => {
    expect(new Date(publishedAt).toISOString()).toBe(`${publishedAt}T00:00:00.000Z`);
  });

  test.each([
    ['a lower-case uuid', ({ id }) => isUuid(id) && id === id.toLowerCase()],
    ['a valid name', ({ name }) => isValidName(name)],
    ['a known mood', ({ mood }) => MOODS.includes(mood)],
    [
      '2 to 10 colors',
      ({ colors }) => colors.length >= MIN_COLOR_COUNT && colors.length <= MAX_COLOR_COUNT
    ],
    ['upper-case #RRGGBB colors', ({ colors }) => colors.every(isHex)],
    [
      'a name for each color or for none',
      ({ colors, colorNames }) => !colorNames || colorNames.length === colors.length
    ],
    ['valid color names', ({ colorNames = [] }) => colorNames.every(isValidName)]
  ])('every palette has %s', (_rule, isValid) => {
    expect(listInvalidNames(palettes, isValid)).toEqual([]);
  });
});

describe('all packs', () => {
  test('every pack file is registered and named after its id', () => {
    const fileNames = readdirSync(path.join(__dirname, '../../constants/packs'));

    expect(fileNames.filter((fileName) => fileName.endsWith('.json')).sort()).toEqual(
      PACK_FILES.map((pack) => `${pack.id}.json`).sort()
    );
  });

  test('palette ids are unique', () => {
    expect(listDuplicates(allPalettes.map((palette) => palette.id))).toEqual([]);
  });

  test('palette names are unique, ignoring case and accents', () => {
    expect(listDuplicates(allPalettes.map((palette) => foldText(palette.name)))).toEqual([]);
  });

  test.each([
    ['Harbor at Dusk', '8b266c84-6564-4b17-af95-17b7e4df0033'],
    ['Wada 1: English Red and Cerulean Blue', '8edec26e-f447-59e6-a800-4846fff699f5'],
    ['Spectrum Diverging (Spectral)', '99f067de-0052-501b-8618-e008a91216c1'],
    ['Tailwind Red', 'e9022def-824d-527e-a1d2-53053cb16166']
  ])('%s keeps the id that likes and links store', (name, expectedId) => {
    expect(allPalettes.find((palette) => palette.name === name).id).toBe(expectedId);
  });
});

describe('Starter Kit', () => {
  test('has one pack per mood', () => {
    expect(starterPacks.map((pack) => pack.id).sort()).toEqual([...MOODS].sort());
  });

  test.each(starterPacks)('$id has at least 168 palettes', ({ palettes }) => {
    expect(palettes.length).toBeGreaterThanOrEqual(168);
  });

  test.each(starterPacks)('$id holds only palettes of its mood', ({ id, palettes }) => {
    expect(listInvalidNames(palettes, ({ mood }) => mood === id)).toEqual([]);
  });

  test.each(starterPacks)('$id has every color count from 2 to 10', ({ palettes }) => {
    const colorCounts = new Set(palettes.map((palette) => palette.colors.length));

    expect(colorCounts).toEqual(new Set([2, 3, 4, 5, 6, 7, 8, 9, 10]));
  });

  test('about half of the palettes have five colors', () => {
    const fiveColorPalettes = starterPalettes.filter((palette) => palette.colors.length === 5);
    const fraction = fiveColorPalettes.length / starterPalettes.length;

    expect(fraction).toBeGreaterThan(0.4);
    expect(fraction).toBeLessThan(0.6);
  });

  test('no two colors of a palette are within ΔE 2', () => {
    const hasDistinctColors = ({ oklabs }) =>
      listPairs(oklabs).every(([first, second]) => getDeltaE(first, second) > 2);

    expect(listInvalidNames(starterPalettes, hasDistinctColors)).toEqual([]);
  });

  test('no two palettes of equal size match in every color within ΔE 3', () => {
    const nearDuplicates = listPairs(starterPalettes)
      .filter(([first, second]) => first.colors.length === second.colors.length)
      .filter(
        ([first, second]) => hasMatchingColors(first, second) || hasMatchingColors(second, first)
      )
      .map(([first, second]) => [first.name, second.name]);

    expect(nearDuplicates).toEqual([]);
  });
});

describe('third-party packs', () => {
  test.each([
    ['sanzo-wada', 348],
    ['maps-and-charts', 35],
    ['interface-scales', 41]
  ])('%s has all %i palettes of its source', (packId, expectedCount) => {
    expect(thirdPartyPacks.find((pack) => pack.id === packId).palettes).toHaveLength(expectedCount);
  });

  test.each(thirdPartyPacks)('$id was generated with the current computeMood', ({ palettes }) => {
    expect(listInvalidNames(palettes, ({ mood, colors }) => mood === computeMood(colors))).toEqual(
      []
    );
  });
});
