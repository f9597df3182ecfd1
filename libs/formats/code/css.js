import { createPaletteSlug, listSluggedColors } from './slugs';

/** Escapes the sequences that would end the comment or an enclosing style element. */
function formatComment(text) {
  return `/* ${text.replace(/([*<])\//g, '$1\\/')} */`;
}

function formatRule(palette, prelude, propertyPrefix) {
  const paletteSlug = createPaletteSlug(palette);
  const declarations = listSluggedColors(palette).map(
    ({ hex, slug }) => `  ${propertyPrefix}${paletteSlug}-${slug}: ${hex};`
  );
  return [formatComment(palette.name), `${prelude} {`, ...declarations, '}'].join('\n');
}

export function encodeCss(palette) {
  return formatRule(palette, ':root', '--');
}

/** Tailwind CSS 4 derives its color utilities from the `--color-*` theme variables. */
export function encodeTailwindTheme(palette) {
  return formatRule(palette, '@theme', '--color-');
}
