import { truncateName } from '../../palette/names';

/** Returns `value` as a valid palette or color name, or null when it is blank or not a string. */
export function parseName(value) {
  return (typeof value === 'string' && truncateName(value)) || null;
}

/** Returns `{ hex, name }`. Many writers fill an absent name with the hex value or "Untitled". */
export function createColor(hex, rawName) {
  const name = parseName(rawName);
  const isPlaceholder = [hex, hex.slice(1), 'UNTITLED'].includes(name?.toUpperCase());
  return { hex, name: isPlaceholder ? null : name };
}
