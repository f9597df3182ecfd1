import { convertHexToRgb } from '../../color/hex';
import { createPaletteSlug, listSluggedColors } from './slugs';

// Enough to recover every 8-bit channel.
const DECIMAL_COUNT = 4;

function createColorToken(hex) {
  const { r, g, b } = convertHexToRgb(hex);
  const components = [r, g, b].map((channel) => Number((channel / 255).toFixed(DECIMAL_COUNT)));
  return { $type: 'color', $value: { colorSpace: 'srgb', components, hex } };
}

/** Returns one token group in the format of the W3C Design Tokens Community Group. */
export function encodeDesignTokens(palette) {
  const tokens = listSluggedColors(palette).map(({ hex, slug }) => [slug, createColorToken(hex)]);
  const group = { $description: palette.name, ...Object.fromEntries(tokens) };
  const json = JSON.stringify({ [createPaletteSlug(palette)]: group }, null, 2);
  // Puts each `components` array on one line. No JSON string holds a raw line break.
  return json.replace(/\[\n([^\]]+)\]/g, (_, items) => `[${items.trim().replace(/\s+/g, ' ')}]`);
}
