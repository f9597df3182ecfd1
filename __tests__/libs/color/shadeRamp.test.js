import { convertHexToOklch } from '../../../libs/color/oklch';
import { createShadeRamp } from '../../../libs/color/shadeRamp';
import { assertProperty, getHueError, hexArbitrary } from '../../support/colorProperties';

test('has the steps from 50 to 950', () => {
  const steps = createShadeRamp('#1E3A5F').map((shade) => shade.step);
  expect(steps).toEqual([50, 100, 200, 300, 400, 500, 600, 700, 800, 900, 950]);
});

test.each([
  ['#FFFFFF', 50],
  ['#3B82F6', 500],
  ['#1E3A5F', 900],
  ['#000000', 950]
])('holds %s unchanged at step %i', (hex, step) => {
  expect(createShadeRamp(hex).filter((shade) => shade.isBase)).toEqual([
    { step, hex, isBase: true }
  ]);
});

test('each step is darker than the one before it', () => {
  assertProperty(hexArbitrary, (baseHex) => {
    const lightnesses = createShadeRamp(baseHex).map(({ hex }) => convertHexToOklch(hex).l);
    const decreases = lightnesses
      .slice(1)
      .map((lightness, index) => lightnesses[index] - lightness);
    expect(Math.min(...decreases)).toBeGreaterThan(0.015);
  });
});

test('keeps the hue', () => {
  const hueErrors = createShadeRamp('#3B82F6').map(({ hex }) => getHueError(hex, '#3B82F6', 0));
  expect(Math.max(...hueErrors)).toBeLessThan(4);
});
