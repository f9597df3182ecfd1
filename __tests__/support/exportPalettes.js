import * as fc from 'fast-check';
import { MAX_COLOR_COUNT, MAX_NAME_LENGTH, MIN_COLOR_COUNT } from '../../constants/palette';
import { truncateName } from '../../libs/palette/names';
import { hexArbitrary } from './colorProperties';

export const HARBOR = {
  name: 'Harbor at Dusk',
  kind: 'manual',
  colors: [
    { hex: '#1E3A5F', name: 'Deep Navy' },
    { hex: '#F3E3C3', name: 'Sand' }
  ]
};

export function createPaletteWithNames(name, colorNames) {
  return { name, colors: colorNames.map((colorName) => ({ hex: '#000000', name: colorName })) };
}

const nameArbitrary = fc
  .constantFrom('grapheme', 'grapheme-ascii')
  .chain((unit) => fc.string({ unit, maxLength: MAX_NAME_LENGTH, size: 'max' }))
  .map((text) => truncateName(text))
  .filter((text) => text !== '');

/** Any valid palette whose color names differ from each other. */
export const paletteArbitrary = fc.record({
  name: nameArbitrary,
  colors: fc.uniqueArray(
    fc.record({ hex: hexArbitrary, name: nameArbitrary }, { noNullPrototype: true }),
    {
      minLength: MIN_COLOR_COUNT,
      maxLength: MAX_COLOR_COUNT,
      selector: (color) => color.name.toLowerCase()
    }
  )
});
