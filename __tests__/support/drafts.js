export const TEN_HEXES = [
  '#10243E',
  '#1E4D6B',
  '#2A8C8C',
  '#8CC7A1',
  '#F1EBC9',
  '#F6C667',
  '#EE8F4B',
  '#D9534A',
  '#9C2F55',
  '#4E1F4A'
];

export const LONGEST_NAME = 'Wildflowers Along the Old Coast Road Before the Summer Storm';

/** Returns a draft that `savePalette` accepts. */
export function createDraft({
  name = 'Client Work',
  hexes = TEN_HEXES.slice(0, 3),
  ...fields
} = {}) {
  return { name, kind: 'manual', colors: hexes.map((hex) => ({ hex, name: null })), ...fields };
}
