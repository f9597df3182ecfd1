import * as fc from 'fast-check';
import { LAYOUTS } from '../../../constants/palette';
import { computeShapes } from '../../../libs/layout/computeShapes';

const INSETS = { top: 80, right: 47, bottom: 68, left: 47 };
const TOLERANCE = 0.001;

function assertForEveryCanvas(layouts, assertShapes) {
  const canvasArbitrary = fc.record({
    layout: fc.constantFrom(...layouts),
    colorCount: fc.integer({ min: 2, max: 10 }),
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 320, max: 1400 }),
    insets: fc.constant(INSETS)
  });
  fc.assert(
    fc.property(canvasArbitrary, (canvas) => assertShapes(computeShapes(canvas), canvas)),
    { seed: 1, numRuns: 200 }
  );
}

test('every layout has one shape per color', () => {
  assertForEveryCanvas(LAYOUTS, (shapes, { colorCount }) => {
    expect(shapes).toHaveLength(colorCount);
  });
});

test('rectangles cover the whole canvas', () => {
  assertForEveryCanvas(['stripes', 'grid', 'bars'], (shapes, { width, height }) => {
    const area = shapes.reduce((sum, shape) => sum + shape.width * shape.height, 0);
    expect(area).toBe(width * height);
  });
});

test('no label box lies under an inset', () => {
  assertForEveryCanvas(LAYOUTS, (shapes, { width, height }) => {
    for (const { labelBox } of shapes) {
      expect(labelBox.x).toBeGreaterThanOrEqual(INSETS.left);
      expect(labelBox.y).toBeGreaterThanOrEqual(INSETS.top);
      expect(labelBox.x + labelBox.width).toBeLessThanOrEqual(width - INSETS.right);
      expect(labelBox.y + labelBox.height).toBeLessThanOrEqual(height - INSETS.bottom);
    }
  });
});

test('circles do not overlap', () => {
  assertForEveryCanvas(['circles'], (shapes) => {
    const distances = shapes.flatMap((first, index) =>
      shapes.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y))
    );
    expect(Math.min(...distances)).toBeGreaterThan(shapes[0].width - TOLERANCE);
  });
});
