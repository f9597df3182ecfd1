import * as fc from 'fast-check';
import { placePoints } from '../../../libs/photo/placePoints';
import { computeWindowAverages, readColor } from '../../../libs/photo/windowAverages';
import { assertProperty } from '../../support/colorProperties';
import {
  BLUE,
  createImage,
  createStripedImage,
  GRAY,
  RED,
  TRANSPARENT
} from '../../support/images';

test('places a point on its color when the centroid of that color is on another', () => {
  const averages = computeWindowAverages(createStripedImage([RED, BLUE, RED]));

  const [point] = placePoints(averages, ['#DC1E1E']);

  expect(readColor(averages, point)).toBe('#DC1E1E');
});

test('places a point in the middle of a flat area', () => {
  const averages = computeWindowAverages(createStripedImage([GRAY, RED, GRAY, GRAY]));

  expect(placePoints(averages, ['#DC1E1E'])).toEqual([
    { x: expect.closeTo(0.375, 1), y: expect.closeTo(0.5, 1) }
  ]);
});

test('keeps the points of a flat image apart', () => {
  const averages = computeWindowAverages(createStripedImage([GRAY], 100, 100));

  const points = placePoints(averages, ['#404040', '#808080', '#C0C0C0']);

  const distances = points.flatMap((point, index) =>
    points.slice(0, index).map((other) => Math.hypot(point.x - other.x, point.y - other.y))
  );
  expect(Math.min(...distances)).toBeGreaterThan(0.1);
});

test('does not match black to a transparent area', () => {
  const averages = computeWindowAverages(createStripedImage([TRANSPARENT, TRANSPARENT, BLUE]));

  const [point] = placePoints(averages, ['#000000']);

  expect(readColor(averages, point)).toBe('#1E3A5F');
});

test('finds a 5x5 area anywhere in an image of any aspect ratio', () => {
  const side = fc.integer({ min: 9, max: 40 });
  assertProperty(side, side, fc.nat(), fc.nat(), (width, height, columnSeed, rowSeed) => {
    const areaColumn = 3 + (columnSeed % (width - 6));
    const areaRow = 3 + (rowSeed % (height - 6));
    const image = createImage(width, height, (column, row) =>
      Math.abs(column - areaColumn) <= 2 && Math.abs(row - areaRow) <= 2 ? RED : GRAY
    );

    const points = placePoints(computeWindowAverages(image), ['#DC1E1E']);

    expect(points).toEqual([{ x: (areaColumn + 0.5) / width, y: (areaRow + 0.5) / height }]);
  });
});
