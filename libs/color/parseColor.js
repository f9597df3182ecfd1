import tinycolor from 'tinycolor2';

const HEX_INPUT = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;
const RGB_INPUT = /^rgb\(\s*(\d{1,3})[\s,]+(\d{1,3})[\s,]+(\d{1,3})\s*\)$/i;

function isRgbInput(text) {
  const channels = RGB_INPUT.exec(text)?.slice(1);
  return channels !== undefined && channels.every((channel) => Number(channel) <= 255);
}

/**
 * Parses one typed or pasted color: `1e3a5f`, `#abc` or `rgb(30, 58, 95)`.
 * Returns `#RRGGBB`, or null for other input, which tinycolor alone would guess at or clip.
 */
export function parseColor(input) {
  // NFKC maps the full-width characters of East Asian keyboards to ASCII.
  const text = input.normalize('NFKC').trim().replace(/;$/, '');
  if (!HEX_INPUT.test(text) && !isRgbInput(text)) return null;
  return tinycolor(text).toHexString().toUpperCase();
}
