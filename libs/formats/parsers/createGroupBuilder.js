import { createColor, parseName } from './importedNames';
import { assertColorCount } from './importError';

/** Collects the tokens of findColorTokens into a group. Mistyped ones go to `skippedValues`. */
export function createGroupBuilder() {
  const colors = [];
  const hexes = new Set();
  const skippedValues = new Set();

  return {
    /** A repeated color is dropped unless `isRepeatable` is set. */
    addToken({ hex, notation, text }, { name, isRepeatable }) {
      if (hex === null) {
        skippedValues.add(parseName(text));
      } else if (isRepeatable || !hexes.has(hex)) {
        const color = createColor(hex, name);
        colors.push(notation === 'cmyk' ? { ...color, isApproximate: true } : color);
        hexes.add(hex);
      }
      assertColorCount(colors.length + skippedValues.size);
    },

    buildGroup(name) {
      const group = { name: parseName(name), colors };
      return skippedValues.size > 0 ? { ...group, skippedValues: [...skippedValues] } : group;
    }
  };
}
