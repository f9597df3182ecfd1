import { getColorName } from '../color/colorName';

/** Returns `{ hex, name, label }`. `label` adds the hex value to a name that two colors share. */
export function listNamedColors(colors) {
  const names = colors.map(getColorName);
  return colors.map(({ hex }, index) => {
    const name = names[index];
    const isShared = names.indexOf(name) !== names.lastIndexOf(name);
    return { hex, name, label: isShared ? `${name} ${hex}` : name };
  });
}
