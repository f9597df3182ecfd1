import { MAX_NAME_LENGTH } from '../../constants/palette';

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const SEPARATORS = /[\s\u0000-\u001F\u007F\uD800-\uDFFF]+/gu;

/** Replaces each run of white space, control characters and lone surrogates by one space. */
export function normalizeName(text) {
  return text.replace(SEPARATORS, ' ').trim();
}

/** Normalizes `text` and truncates it to MAX_NAME_LENGTH code points, `suffix` included. */
export function truncateName(text, suffix = '') {
  const codePoints = [...normalizeName(text)].slice(0, MAX_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/** Returns 'empty', 'tooLong', or null when `text` is a valid name. */
export function getNameError(text) {
  const codePointCount = [...normalizeName(text)].length;
  if (codePointCount === 0) return 'empty';
  return codePointCount > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** Returns `formatName(number)` for the lowest number from 1 that no palette uses. */
export function findUnusedName(palettes, formatName) {
  const usedNames = new Set(palettes.map((palette) => palette.name));
  let number = 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}
