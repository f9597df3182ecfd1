import { parseColor } from '../../color/parseColor';
import { parseLink } from '../../links';
import { createColor, parseName } from './importedNames';
import { assertColorCount, ImportError } from './importError';

const PALETTE_LINK =
  /(fandeck:\/*import\b[^\s"'<>),]*)|coolors\.co\/(?:[a-z-]{1,30}\/){0,2}([a-f\d]{6}(?:-[a-f\d]{6})*)\b/gi;

function createColors(colorList) {
  const values = colorList.split('-');
  assertColorCount(values.length);
  return values.map((value) => {
    const hex = value.length === 6 ? parseColor(value) : null;
    if (!hex) throw new ImportError('invalidLink', `Link color "${value}" is not six hex digits`);
    return createColor(hex);
  });
}

function parseFandeckLink(url) {
  // The punctuation of the sentence around a link is not part of it.
  const { name, colors = '' } = parseLink(url.replace(/[.;!]$/, '')).parameters;
  return { name: parseName(name), colors: createColors(colors) };
}

/** Returns one group for each Fandeck link and each coolors.co address in `text`. */
export function parseLinks(text) {
  let colorCount = 0;
  return Array.from(text.matchAll(PALETTE_LINK), ([, fandeckLink, coolorsList]) => {
    const group = fandeckLink
      ? parseFandeckLink(fandeckLink)
      : { name: null, colors: createColors(coolorsList) };
    colorCount += group.colors.length;
    assertColorCount(colorCount);
    return group;
  });
}
