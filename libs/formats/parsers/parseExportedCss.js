import { createPaletteSlug } from '../code/slugs';
import { parseCode } from './parseCode';
import { removeComments } from './removeComments';

const HEADER = /^\/\* (.{1,200}) \*\/\n(?::root|@theme) \{/;

/**
 * Reads the CSS and Tailwind exports of Fandeck, where a comment has the palette's name and each
 * variable starts with the slug of that name. Returns null for other text.
 */
export function parseExportedCss(text) {
  const name = HEADER.exec(text)?.[1].replace(/([*<])\\\//g, '$1/');
  if (!name) return null;
  const prefixPattern = new RegExp(`--(?:color-)?${createPaletteSlug({ name })}-(?=\\w)`, 'g');
  const unprefixedText = text.replace(prefixPattern, '--');
  return unprefixedText === text ? null : [parseCode(removeComments(unprefixedText), name)];
}
