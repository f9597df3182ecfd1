import tinycolor from 'tinycolor2';
import { convertHexToCmyk } from './cmyk';
import { convertHexToRgb } from './hex';
import { convertHexToLab } from './lab';
import { convertHexToOklch } from './oklch';

/** Rounds to at most `decimalCount` decimals, without trailing zeros or a negative zero. */
function formatNumber(value, decimalCount) {
  return String(Number(value.toFixed(decimalCount)));
}

function formatPercentage(fraction, decimalCount) {
  return `${formatNumber(fraction * 100, decimalCount)}%`;
}

// Except for CMYK, each format has enough decimals to give the same hex value when it is pasted.
const FORMATTERS = {
  hex: (hex) => hex,
  rgb(hex) {
    const { r, g, b } = convertHexToRgb(hex);
    return `rgb(${r}, ${g}, ${b})`;
  },
  hsl(hex) {
    const { h, s, l } = tinycolor(hex).toHsl();
    return `hsl(${formatNumber(h, 1)}, ${formatPercentage(s, 1)}, ${formatPercentage(l, 1)})`;
  },
  hsb(hex) {
    const { h, s, v } = tinycolor(hex).toHsv();
    return `hsb(${formatNumber(h, 1)}, ${formatPercentage(s, 1)}, ${formatPercentage(v, 1)})`;
  },
  oklch(hex) {
    const { l, c, h } = convertHexToOklch(hex);
    const chroma = formatNumber(c, 4);
    return `oklch(${formatPercentage(l, 2)} ${chroma} ${chroma === '0' ? 0 : formatNumber(h, 2)})`;
  },
  lab(hex) {
    const { l, a, b } = convertHexToLab(hex);
    return `lab(${[l, a, b].map((value) => formatNumber(value, 2)).join(' ')})`;
  },
  cmyk(hex) {
    const { c, m, y, k } = convertHexToCmyk(hex);
    return `cmyk(${[c, m, y, k].map((ink) => formatPercentage(ink, 0)).join(', ')})`;
  }
};

export const VALUE_FORMATS = Object.keys(FORMATTERS);

/** Returns `hex` written in `format`, with the syntax of CSS where CSS has that format. */
export function formatColorValue(hex, format) {
  return FORMATTERS[format](hex);
}
