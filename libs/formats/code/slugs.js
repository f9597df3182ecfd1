import { getColorName } from '../../color/colorName';
import { foldText } from '../../palette/foldText';
import { makeNamesUnique } from '../uniqueNames';

/** Returns lower-case ASCII words joined by hyphens, or '' when `name` has none. */
function createSlug(name) {
  const words = foldText(name)
    .replaceAll("'", '')
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}

export function createPaletteSlug(palette) {
  return createSlug(palette.name) || 'palette';
}

/**
 * Returns `{ hex, slug }` for each color, with unique slugs. A name without Latin letters or digits
 * gives way to the color's dictionary name.
 */
export function listSluggedColors({ colors }) {
  const slugs = makeNamesUnique(
    colors.map(({ hex, name }) => createSlug(name ?? '') || createSlug(getColorName({ hex }))),
    (slug, number) => `${slug}-${number}`
  );
  return colors.map(({ hex }, index) => ({ hex, slug: slugs[index] }));
}
