// The state of the picker's text field: `{ text, hex, fallbackHex, isInvalid }`.
import { parseColor } from '../color/parseColor';

const SHORTHAND_HEX = /^#?[0-9a-f]{3}$/i;
const INCOMPLETE_COLOR = /^(#?[0-9a-f]{0,5}|rg?|rgb(\([\d\s,]*)?)$/i;

export function createEntry(hex) {
  return { text: hex, hex, fallbackHex: hex, isInvalid: false };
}

/**
 * Valid `text` sets `hex`, and other text sets it to `fallbackHex`. A typed shorthand does not
 * become the fallback, since typing or erasing any six-digit hex passes through three digits.
 */
export function editEntry(entry, text) {
  const hex = parseColor(text);
  if (hex === null) {
    const isInvalid = !INCOMPLETE_COLOR.test(text.trim());
    return { ...createEntry(entry.fallbackHex), text, isInvalid };
  }
  const isTyped = Math.abs(text.length - entry.text.length) === 1;
  const isTypedShorthand = isTyped && SHORTHAND_HEX.test(text.trim());
  return { text, hex, fallbackHex: isTypedShorthand ? entry.fallbackHex : hex, isInvalid: false };
}

/** Ends editing: valid text becomes `#RRGGBB`, and incomplete text becomes invalid. */
export function submitEntry(entry) {
  return parseColor(entry.text) === null ? { ...entry, isInvalid: true } : createEntry(entry.hex);
}
