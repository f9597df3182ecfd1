function memoize(computeValue) {
  const valuesByKey = new Map();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}

/**
 * Wraps a pdf-lib font that has no layout features. Each character is then one glyph, so it is
 * shaped once and cached, where pdf-lib would shape every string. `name` is its resource name.
 */
export function createCachedFont(name, pdfFont) {
  const codePoints = new Set(pdfFont.getCharacterSet());

  const findGlyph = memoize((character) => {
    if (!codePoints.has(character.codePointAt(0))) return null;
    return {
      id: pdfFont.encodeText(character).asString(),
      width: pdfFont.widthOfTextAtSize(character, 1)
    };
  });

  /** Returns null when the font lacks a glyph of `text`. */
  const shapeText = memoize((text) => {
    let glyphIds = '';
    let width = 0;
    for (const character of text) {
      const glyph = findGlyph(character);
      if (!glyph) return null;
      glyphIds += glyph.id;
      width += glyph.width;
    }
    return { glyphIds, width };
  });

  return {
    name,
    hasGlyphs: (text) => shapeText(text) !== null,
    /** Returns the width in em. */
    measureText: (text) => shapeText(text).width,
    /** Returns the glyph ids as hexadecimal digits. */
    encodeText: (text) => shapeText(text).glyphIds
  };
}
