import * as fc from 'fast-check';
import { convertHexToRgb, isHex } from '../../../libs/color/hex';
import { convertHexToOklch } from '../../../libs/color/oklch';
import { extractColors } from '../../../libs/photo/extractColors';
import { assertProperty, getHueError, hexArbitrary } from '../../support/colorProperties';
import {
  BLUE,
  createGrayImageWithRedArea,
  createImage,
  createStripedImage,
  GRAY,
  RED,
  TRANSPARENT
} from '../../support/images';

const MAGENTA = [255, 0, 255];
const colorCountArbitrary = fc.integer({ min: 3, max: 8 });
const pixelArbitrary = hexArbitrary.map((hex) => Object.values(convertHexToRgb(hex)));
const imageArbitrary = fc
  .array(pixelArbitrary, { minLength: 1, maxLength: 40, size: 'max' })
  .map((pixels) => createStripedImage(pixels, pixels.length, 3));

function addPixels(image, pixels) {
  pixels.forEach((pixel, index) => image.data.set(pixel, index * 400));
  return image;
}

test('returns the colors of a striped image from dark to light', () => {
  const image = createStripedImage([[243, 227, 195], BLUE, RED]);

  expect(extractColors(image, 3)).toEqual(['#1E3A5F', '#DC1E1E', '#F3E3C3']);
});

test.each([3, 5, 8])('finds a small red area in a gray image among %i colors', (colorCount) => {
  expect(extractColors(createGrayImageWithRedArea(), colorCount)).toContain('#DC1E1E');
});

test('two noisy pixels do not displace a small red area', () => {
  const image = addPixels(createGrayImageWithRedArea(), [MAGENTA, MAGENTA]);

  const hexes = extractColors(image, 3);

  expect(hexes).toContain('#DC1E1E');
  expect(hexes).not.toContain('#FF00FF');
});

test('three similar pixels stand out, also across bin boundaries', () => {
  const image = addPixels(createGrayImageWithRedArea(), [
    [241, 0, 241],
    [239, 0, 241],
    [239, 0, 239]
  ]);

  expect(extractColors(image, 3)).toContain('#F100F1');
});

test('the standout is the pixel with the highest chroma, not an average', () => {
  const image = addPixels(createGrayImageWithRedArea(), [[245, 9, 245], MAGENTA, [247, 5, 247]]);

  expect(extractColors(image, 3)).toContain('#FF00FF');
});

test('the standout does not tint the cluster that held its pixels', () => {
  const image = createStripedImage([
    BLUE,
    GRAY,
    ...new Array(9).fill([BLUE, [255, 255, 255]]).flat()
  ]);

  expect(extractColors(image, 3)).toEqual(['#1E3A5F', '#808080', '#FFFFFF']);
});

test('uses every color for a cluster when nothing stands out', () => {
  const image = createStripedImage([[96, 96, 96], GRAY, [160, 160, 160]]);

  expect(extractColors(image, 3)).toEqual(['#606060', '#808080', '#A0A0A0']);
});

test.each([
  [127, false],
  [128, true]
])('a red with alpha %i is included: %s', (alpha, isIncluded) => {
  const image = createStripedImage([BLUE, [...RED, alpha]]);

  expect(extractColors(image, 3).includes('#DC1E1E')).toBe(isIncluded);
});

test('throws for a fully transparent image', () => {
  expect(() => extractColors(createStripedImage([TRANSPARENT]), 5)).toThrow(
    expect.objectContaining({ code: 'transparent' })
  );
});

test('fills a flat image with variants of the same hue', () => {
  const hexes = extractColors(createStripedImage([BLUE]), 5);

  expect(Math.max(...hexes.map((hex) => getHueError(hex, '#1E3A5F', 0)))).toBeLessThan(3);
});

test('does not return colors that differ only by compression noise', () => {
  const image = createImage(16, 16, (column, row) => [127 + (column % 2), 127 + (row % 2), 128]);

  const [dark, middle, light] = extractColors(image, 3).map((hex) => convertHexToOklch(hex).l);

  expect(Math.min(middle - dark, light - middle)).toBeGreaterThan(0.05);
});

test('any single pixel gives its own color and colorCount distinct colors', () => {
  assertProperty(hexArbitrary, colorCountArbitrary, (hex, colorCount) => {
    const image = createImage(1, 1, () => Object.values(convertHexToRgb(hex)));

    const hexes = extractColors(image, colorCount);

    expect(hexes).toContain(hex);
    expect(new Set(hexes).size).toBe(colorCount);
  });
});

test('any image gives exactly colorCount distinct hex colors', () => {
  assertProperty(imageArbitrary, colorCountArbitrary, (image, colorCount) => {
    const hexes = extractColors(image, colorCount);

    expect(hexes).toHaveLength(colorCount);
    expect(new Set(hexes.filter(isHex)).size).toBe(colorCount);
  });
});

test('any image gives the same colors every time', () => {
  assertProperty(imageArbitrary, colorCountArbitrary, (image, colorCount) => {
    expect(extractColors(image, colorCount)).toEqual(extractColors(image, colorCount));
  });
});
