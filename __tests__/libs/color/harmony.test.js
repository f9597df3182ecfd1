import { differenceEuclidean, oklch } from 'culori';
import * as fc from 'fast-check';
import { HARMONIES } from '../../../constants/palette';
import { generateHarmony, generateHarmonyRows } from '../../../libs/color/harmony';
import { assertProperty, getHueError, hexArbitrary } from '../../support/colorProperties';

const seedArbitrary = fc.nat(1000);
const requestArbitrary = fc.record({
  baseColor: hexArbitrary,
  harmony: fc.constantFrom(...HARMONIES),
  seed: fc.oneof(fc.constant(0), seedArbitrary)
});

function getMinDeltaE(hexes) {
  const distances = hexes.flatMap((first, index) =>
    hexes.slice(index + 1).map((second) => differenceEuclidean('oklab')(first, second))
  );
  return Math.min(...distances) * 100;
}

test('the triad of #FF0000 keeps its lightness and reduces chroma to the gamut', () => {
  const hexes = generateHarmony({ baseColor: '#FF0000', harmony: 'triadic' });

  expect(hexes).toEqual(expect.arrayContaining(['#FF0000', '#00A447', '#597BFF']));
});

test.each([
  ['complementary', [0, 180]],
  ['analogous', [-30, 0, 30]],
  ['triadic', [0, 120, 240]],
  ['split', [0, 150, 210]],
  ['tetradic', [0, 90, 180, 270]],
  ['mono', [0]]
])('%s uses the hue offsets %p', (harmony, expected) => {
  const rows = generateHarmonyRows({ baseColor: '#E4644B', harmony });

  expect(new Set(rows.map((row) => row.hueOffset))).toEqual(new Set(expected));
});

test('every request gives five stored-form hex colors', () => {
  assertProperty(requestArbitrary, (request) => {
    expect(generateHarmony(request)).toEqual(
      Array(5).fill(expect.stringMatching(/^#[0-9A-F]{6}$/))
    );
  });
});

test('any two colors of a result are at least ΔE 8 apart', () => {
  assertProperty(requestArbitrary, (request) => {
    expect(getMinDeltaE(generateHarmony(request))).toBeGreaterThanOrEqual(8);
  });
});

test('each color is at the hue offset of its row, for every seed', () => {
  assertProperty(requestArbitrary, (request) => {
    // Rounding to 8 bits moves the hue of a color with less chroma by several degrees.
    const chromaticRows = generateHarmonyRows(request).filter((row) => oklch(row.hex).c > 0.04);

    for (const { hex, hueOffset } of chromaticRows) {
      expect(getHueError(hex, request.baseColor, hueOffset)).toBeLessThan(3);
    }
  });
});

test('the base color stays exact in every harmony but mono', () => {
  assertProperty(requestArbitrary, (request) => {
    fc.pre(request.harmony !== 'mono');

    expect(generateHarmony(request)).toContain(request.baseColor);
  });
});

test('the gamut corner #0000FF stays exact', () => {
  expect(generateHarmony({ baseColor: '#0000FF', harmony: 'split' })).toContain('#0000FF');
});

test('mono has five fixed lightness values at seed 0', () => {
  const expected = [0.25, 0.4, 0.55, 0.7, 0.85].map((lightness) => expect.closeTo(lightness, 2));

  assertProperty(hexArbitrary, (baseColor) => {
    const hexes = generateHarmony({ baseColor, harmony: 'mono' });

    expect(hexes.map((hex) => oklch(hex).l)).toEqual(expected);
  });
});

test('every result spans a wide range of lightness', () => {
  assertProperty(requestArbitrary, (request) => {
    const lightnessValues = generateHarmony(request).map((hex) => oklch(hex).l);

    expect(Math.max(...lightnessValues) - Math.min(...lightnessValues)).toBeGreaterThan(0.25);
  });
});

test('the same request gives the same result', () => {
  assertProperty(requestArbitrary, (request) => {
    expect(generateHarmony(request)).toEqual(generateHarmony(request));
  });
});

test('the next seed gives a different result', () => {
  assertProperty(requestArbitrary, (request) => {
    const nextHexes = generateHarmony({ ...request, seed: request.seed + 1 });

    expect(nextHexes).not.toEqual(generateHarmony(request));
  });
});

test('colors stay distinct from the locked colors of another seed', () => {
  assertProperty(requestArbitrary, seedArbitrary, (request, seed) => {
    const lockedHexes = generateHarmony(request).map((hex, index) => (index >= 3 ? hex : null));

    const rows = generateHarmonyRows({ ...request, seed, lockedHexes });

    expect(getMinDeltaE(rows.map((row) => row.hex))).toBeGreaterThanOrEqual(8);
  });
});

test.each(['#000000', '#808080', '#FFFFFF'])('%s gives only grays', (baseColor) => {
  const hexes = HARMONIES.flatMap((harmony) => generateHarmony({ baseColor, harmony, seed: 3 }));

  expect(hexes.filter((hex) => oklch(hex).c > 0)).toEqual([]);
});

test.each(HARMONIES)('#FFFF00 has no near-white partner in %s', (harmony) => {
  const rows = generateHarmonyRows({ baseColor: '#FFFF00', harmony });

  expect(rows.filter((row) => !row.isBase && oklch(row.hex).l > 0.88)).toEqual([]);
});

test('a lower-case base color is upper-cased', () => {
  expect(generateHarmony({ baseColor: '#1e3a5f', harmony: 'triadic' })).toContain('#1E3A5F');
});

test.each([
  [{ baseColor: 'navy', harmony: 'mono' }, 'baseColor must be a hex color, got navy'],
  [{ baseColor: '#1E3A5F', harmony: 'square' }, /harmony must be one of .+, got square/]
])('rejects %p', (request, expectedMessage) => {
  expect(() => generateHarmony(request)).toThrow(expectedMessage);
});
