import { clampRgb, rgb } from 'culori';
import * as fc from 'fast-check';
import { convertDisplayP3ToRgb } from '../../../libs/color/displayP3';
import { assertProperty } from '../../support/colorProperties';

test.each([
  ['white', { r: 1, g: 1, b: 1 }, { r: 255, g: 255, b: 255 }],
  ['sRGB red', { r: 0.9175, g: 0.2003, b: 0.1386 }, { r: 255, g: 0, b: 0 }],
  ['a green outside sRGB', { r: 0, g: 1, b: 0 }, { r: 0, g: 255, b: 0 }]
])('converts %s', (_, displayP3, expected) => {
  expect(convertDisplayP3ToRgb(displayP3)).toEqual(expected);
});

test('agrees with culori on any color', () => {
  const channel = fc.integer({ min: 0, max: 65535 }).map((value) => value / 65535);
  assertProperty(fc.record({ r: channel, g: channel, b: channel }), (displayP3) => {
    const expected = clampRgb(rgb({ mode: 'p3', ...displayP3 }));

    const actual = convertDisplayP3ToRgb(displayP3);

    for (const key of ['r', 'g', 'b']) {
      expect(Math.abs(actual[key] - expected[key] * 255)).toBeLessThan(0.51);
    }
  });
});
