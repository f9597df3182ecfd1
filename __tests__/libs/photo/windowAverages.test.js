import * as fc from 'fast-check';
import { computeWindowAverages, readColor } from '../../../libs/photo/windowAverages';
import { assertProperty } from '../../support/colorProperties';
import { BLUE, createImage, createStripedImage, RED, TRANSPARENT } from '../../support/images';

const sideArbitrary = fc.integer({ min: 1, max: 9 });
const imageArbitrary = fc.tuple(sideArbitrary, sideArbitrary).chain(([width, height]) => {
  const byteCount = width * height * 4;
  return fc
    .uint8Array({ minLength: byteCount, maxLength: byteCount })
    .map((data) => ({ data, width, height }));
});

function listOpaqueWindowPixels({ data, width, height }, centerIndex) {
  return Array.from({ length: width * height }, (_, index) => index)
    .filter((index) => Math.abs((index % width) - (centerIndex % width)) <= 2)
    .filter((index) => Math.abs(Math.floor(index / width) - Math.floor(centerIndex / width)) <= 2)
    .map((index) => data.subarray(index * 4, index * 4 + 4))
    .filter((pixel) => pixel[3] >= 128);
}

test('one pixel is a twenty-fifth of its window', () => {
  const image = createImage(9, 9, (column, row) =>
    column === 2 && row === 6 ? [250, 100, 25] : [0, 0, 0]
  );

  expect(readColor(computeWindowAverages(image), { x: 0.5, y: 0.5 })).toBe('#0A0401');
});

test.each([
  [{ x: 0, y: 0 }, '#DC1E1E'],
  [{ x: 1, y: 1 }, '#1E3A5F'],
  [{ x: 0.5, y: 0.5 }, null]
])('reads %j of red, transparent and blue stripes as %s', (point, expected) => {
  const averages = computeWindowAverages(createStripedImage([RED, TRANSPARENT, BLUE]));

  expect(readColor(averages, point)).toBe(expected);
});

test('any window equals the direct average of its opaque pixels', () => {
  assertProperty(imageArbitrary, fc.nat(), (image, seed) => {
    const index = seed % (image.width * image.height);
    const pixels = listOpaqueWindowPixels(image, index);
    const getMean = (channel) =>
      pixels.reduce((sum, pixel) => sum + pixel[channel], 0) / pixels.length;
    const expected = pixels.length > 0 ? [getMean(0), getMean(1), getMean(2), 255] : TRANSPARENT;

    const { data } = computeWindowAverages(image);

    expect(data.slice(index * 4, index * 4 + 4)).toEqual(Uint8ClampedArray.from(expected));
  });
});
