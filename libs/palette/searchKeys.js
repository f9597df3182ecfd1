// Values that search derives from a palette. Each is computed on first use and cached by record
// identity: records are immutable, so an edit invalidates its entries.
import { getHueFamily } from '../color/hueFamily';
import { convertHexToOklab } from '../color/oklab';
import { convertOklabToOklch } from '../color/oklch';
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

export const getOklabColors = memoizeByPalette((palette) =>
  palette.colors.map((color) => convertHexToOklab(color.hex))
);

export const getHueFamilies = memoizeByPalette((palette) =>
  getOklabColors(palette).map((oklab) => getHueFamily(convertOklabToOklch(oklab)))
);

/** Fills the caches for `palettes`, so that a later search only reads them. */
export function cacheSearchKeys(palettes) {
  for (const palette of palettes) {
    getFoldedName(palette);
    getHueFamilies(palette);
  }
}
