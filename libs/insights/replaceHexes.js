/** Returns `palette` with `hexes` as its colors. A curated name describes only its original hex. */
export function replaceHexes(palette, hexes) {
  const colors = palette.colors.map((color, index) => {
    const isNameStale = palette.kind === 'curated' && hexes[index] !== color.hex;
    return { hex: hexes[index], name: isNameStale ? null : color.name };
  });
  return { ...palette, colors };
}
