const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

// Unicode normalization does not decompose these characters.
const ASCII_EQUIVALENTS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };
const UNDECOMPOSED = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Removes case and accents, so that "Crème" and "creme" compare equal. */
export function foldText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED, (character) => ASCII_EQUIVALENTS[character]);
}
