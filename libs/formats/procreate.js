import JSZip from 'jszip';
import tinycolor from 'tinycolor2';
import { listHexes } from '../color/hex';
import { convertHexToOklch, convertOklchToHex } from '../color/oklch';

// Procreate shows a palette as three rows of ten swatches.
const ROW_LENGTH = 10;
const TINT = { targetLightness: 1, amount: 0.45 };
const SHADE = { targetLightness: 0, amount: 0.25 };

/** Mixes `hex` with white (`targetLightness` 1) or black (0) in OKLCH, which keeps the hue. */
function mixColor(hex, { targetLightness, amount }) {
  const { l, c, h } = convertHexToOklch(hex);
  return convertOklchToHex({ l: l + (targetLightness - l) * amount, c: c * (1 - amount), h });
}

function createSwatch(hex) {
  const { h, s, v } = tinycolor(hex).toHsv();
  return { hue: h / 360, saturation: s, brightness: v, alpha: 1, colorSpace: 0 };
}

function createRow(hexes) {
  return [...hexes.map(createSwatch), ...Array(ROW_LENGTH - hexes.length).fill(null)];
}

/**
 * Resolves to a Procreate `.swatches` file with the colors in its first row.
 * `hasTintsAndShades` puts a tint and a shade of each color in the two rows beneath it.
 */
export function encodeProcreate(palette, { hasTintsAndShades = false } = {}) {
  const hexes = listHexes(palette.colors);
  const tints = hasTintsAndShades ? hexes.map((hex) => mixColor(hex, TINT)) : [];
  const shades = hasTintsAndShades ? hexes.map((hex) => mixColor(hex, SHADE)) : [];
  const swatches = [hexes, tints, shades].flatMap(createRow);
  return new JSZip()
    .file('Swatches.json', JSON.stringify([{ name: palette.name, swatches }]))
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
