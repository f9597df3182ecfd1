import * as fc from 'fast-check';
import {
  fitRect,
  getLoupeCenter,
  listResizeSteps,
  offsetPoint
} from '../../../libs/photo/geometry';
import { assertProperty } from '../../support/colorProperties';

const LOUPE = { frameWidth: 288, radius: 52, distance: 84 };

test.each([
  [
    { width: 2000, height: 500 },
    { x: 0, y: 100, width: 400, height: 100 }
  ],
  [
    { width: 20, height: 60 },
    { x: 150, y: 0, width: 100, height: 300 }
  ]
])('fitRect centers %j without cropping', (size, expected) => {
  expect(fitRect(size, { width: 400, height: 300 })).toEqual(expected);
});

test.each([
  [
    'halves a large image',
    [1000, 750],
    [
      [512, 384],
      [256, 192],
      [128, 96]
    ]
  ],
  ['limits the height of a portrait image', [150, 200], [[96, 128]]],
  ['does not enlarge a small image', [40, 30], [[40, 30]]],
  [
    'keeps one row of a panorama',
    [500, 1],
    [
      [256, 1],
      [128, 1]
    ]
  ]
])('listResizeSteps %s', (_, [width, height], expected) => {
  expect(listResizeSteps({ width, height }, 128).map(Object.values)).toEqual(expected);
});

test('offsetPoint stops at the edges of the photo', () => {
  expect(offsetPoint({ x: 0.9, y: 0.1 }, { x: 0.5, y: -0.5 })).toEqual({ x: 1, y: 0 });
});

test('the loupe is directly above the finger where it fits', () => {
  expect(getLoupeCenter({ ...LOUPE, finger: { x: 100, y: 200 } })).toEqual({ x: 100, y: 116 });
});

test('the loupe is inside the frame and clear of the finger at any position', () => {
  assertProperty(fc.record({ x: fc.nat(288), y: fc.nat(220) }), (finger) => {
    const { x, y } = getLoupeCenter({ ...LOUPE, finger });

    expect(Math.min(x, y, LOUPE.frameWidth - x)).toBeGreaterThanOrEqual(LOUPE.radius);
    expect(Math.hypot(x - finger.x, y - finger.y)).toBeGreaterThan(LOUPE.distance - 1);
  });
});
