// Values that search derives from a palette. Each is computed on first use and cached by record
// identity: records are immutable, so an edit invalidates its entries.
import { getHueFamily } from '../color/hueFamily';
import { convertHexToOklab } from '../color/oklab';
import { convertHexToOklch } from '../color/oklch';
import { foldText } from './foldText';

function memoizeByPalette(computeValue) {
  const cache = new WeakMap();
  return function getValue(palette) {
    let value = cache.get(palette);
    if (value === undefined) {
      value = computeValue(palette);
      cache.set(palette, value);
    }
    return value;
  };
}

export const getFoldedName = memoizeByPalette((palette) => foldText(palette.name));

/** Returns `[l, a, b, l, a, b, ...]`. Without a JIT, a flat array reads faster than objects. */
export const getOklabCoordinates = memoizeByPalette((palette) => {
  const coordinates = [];
  palette.colors.forEach((color) => {
    const { l, a, b } = convertHexToOklab(color.hex);
    coordinates.push(l, a, b);
  });
  return coordinates;
});

export const getHueFamilies = memoizeByPalette((palette) =>
  palette.colors.map((color) => getHueFamily(convertHexToOklch(color.hex)))
);

/** Fills the caches for `palettes`, so that a later search only reads them. */
export function cacheSearchKeys(palettes) {
  for (const palette of palettes) {
    getFoldedName(palette);
    getOklabCoordinates(palette);
    getHueFamilies(palette);
  }
}
