import * as fc from 'fast-check';
import { convertHexToOklch } from '../../../libs/color/oklch';
import { MAX_LIGHTNESS_CHANGE, separateColors } from '../../../libs/insights/separateColors';
import { isSeparated } from '../../../libs/insights/similarPairs';
import { assertProperty, getHueError, hexArbitrary } from '../../support/colorProperties';

const RED_WHITE_GREEN = ['#C8553D', '#FFFFFF', '#6A8D3B'];
const ROUNDING_TOLERANCE = 0.005;
const hexListArbitrary = fc.array(hexArbitrary, { minLength: 2, maxLength: 6 });

/** Calls `assertRepair(hexes, repairedHexes)` for random palettes that have a repair. */
function assertForRepairs(assertRepair) {
  assertProperty(hexListArbitrary, (hexes) => {
    const repairedHexes = separateColors(hexes);
    fc.pre(repairedHexes !== null);
    assertRepair(hexes, repairedHexes);
  });
}

test('a repair separates every pair under all three simulations', () => {
  assertForRepairs((_, repairedHexes) => expect(isSeparated(repairedHexes)).toBe(true));
});

test('a repair keeps each change of lightness within the limit', () => {
  assertForRepairs((hexes, repairedHexes) => {
    const changes = hexes.map((hex, index) =>
      Math.abs(convertHexToOklch(hex).l - convertHexToOklch(repairedHexes[index]).l)
    );
    expect(Math.max(...changes)).toBeLessThan(MAX_LIGHTNESS_CHANGE + ROUNDING_TOLERANCE);
  });
});

test.each([0, 2])('keeps the hue of color %i', (index) => {
  expect(
    getHueError(separateColors(RED_WHITE_GREEN)[index], RED_WHITE_GREEN[index], 0)
  ).toBeLessThan(1);
});

test('leaves a color unchanged that is in no similar pair', () => {
  expect(separateColors(RED_WHITE_GREEN)[1]).toBe('#FFFFFF');
});

test('separates five identical colors', () => {
  expect(isSeparated(separateColors(Array(5).fill('#808080')))).toBe(true);
});

test('returns null when no small change is enough', () => {
  expect(separateColors(Array(10).fill('#808080'))).toBeNull();
});
