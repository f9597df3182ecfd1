import { parseCode } from './parseCode';
import { removeComments } from './removeComments';

const SIGNATURE = /^\s*(?:<\?xml[^>]*>\s*)?<svg\b/;
const TITLE = /<title>([^<]*)<\/title>/;
// The black or white label on a swatch is not one of the palette's colors.
const HEX_LABEL = /<text\b[^<>]*>\s*#[a-f\d]{6}\s*<\/text>/gi;
const CHARACTERS_BY_ENTITY = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

export function isSvg(text) {
  return SIGNATURE.test(text);
}

/** Reads the fills and strokes of an SVG image as one group, named after its title. */
export function parseSvg(text) {
  const title = TITLE.exec(text)?.[1];
  const name = title?.replace(/&\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity);
  return [parseCode(removeComments(text.replace(TITLE, '').replace(HEX_LABEL, '')), name)];
}
