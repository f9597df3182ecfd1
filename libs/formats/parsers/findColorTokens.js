import { COLOR_FUNCTION_NAMES, parseColorFunction } from './parseColorFunction';

function createTokenPattern(bareDigitsPattern) {
  const alternatives = [
    String.raw`\b(${COLOR_FUNCTION_NAMES.join('|')}) ?\(\s{0,20}([\d.+-][^()]{0,80})\)`,
    // The way brand guides write it: "RGB: 30, 58, 95".
    String.raw`\brgb[:= \t]{1,4}(\d{1,3}(?:[,/ \t]{1,3}\d{1,3}){2})\b`,
    String.raw`(#|\b0x)([a-z\d]{3,9})(?![a-z\d])`,
    String.raw`(?<![a-z\d])(${bareDigitsPattern.source})(?![a-z\d])`
  ];
  return new RegExp(alternatives.join('|'), 'gi');
}

const TOKEN = createTokenPattern(/[a-f\d]{5,8}/);
const TOKEN_OR_SHORT_HEX = createTokenPattern(/[a-f\d]{5,8}|[a-f\d]{3}/);
const HEX_DIGITS = /^(?:[a-f\d]{3,4}|[a-f\d]{6}|[a-f\d]{8})$/i;
// A digit too few or too many, or a wrong letter. Hashtags and numbers ("#12345") do not match.
const MISTYPED_HEX_DIGITS = /^(?=.*[a-f])(?:(?=.*\d)[a-z\d]{6}|(?=.*\d|fff)[a-fo\d]{5,7})$/i;

function convertDigitsToHex(digits, isAlphaFirst) {
  const fullDigits = digits.length < 6 ? digits.replace(/./g, '$&$&') : digits;
  return `#${(isAlphaFirst ? fullDigits.slice(-6) : fullDigits.slice(0, 6)).toUpperCase()}`;
}

function parseMatch([, functionName, argumentText, rgbText, prefix, prefixedDigits, bareDigits]) {
  const digits = prefixedDigits ?? bareDigits;
  if (!digits) {
    const notation = functionName?.toLowerCase() ?? 'rgb';
    const hex = parseColorFunction(notation, argumentText ?? rgbText);
    return { notation, hex, isFunction: true };
  }
  const notation = prefix?.toLowerCase() ?? 'bare';
  // CSS writes #RRGGBBAA. Paint.NET, Flutter and Compose write AARRGGBB or 0xAARRGGBB.
  if (HEX_DIGITS.test(digits)) return { notation, hex: convertDigitsToHex(digits, prefix !== '#') };
  return MISTYPED_HEX_DIGITS.test(digits) ? { notation, hex: null } : null;
}

/**
 * Yields `{ notation, isFunction, hex, text, start, end }` for each part of `text` that looks like a
 * color. `notation` is '#', '0x', 'bare' or a function name, and `hex` is null for a mistyped color.
 * Whether a bare token such as "facade" is a color depends on its context, so callers decide that.
 * `allowsShortHex` adds bare tokens of three digits.
 */
export function* findColorTokens(text, { allowsShortHex = false } = {}) {
  for (const match of text.matchAll(allowsShortHex ? TOKEN_OR_SHORT_HEX : TOKEN)) {
    const { notation, isFunction, hex } = parseMatch(match) ?? {};
    const start = match.index;
    if (notation)
      yield { notation, isFunction, hex, text: match[0], start, end: start + match[0].length };
  }
}

const HEX_WORD = /^(?:facade|decade|accede|efface|deface|beaded|bedded|beefed|dabbed|deeded)$/i;
const GRAY_DIGITS = /^(..)\1\1$/;
const OPAQUE_DIGITS = /^(?:ff)?.{6}$/i;

/** Tests for an English word that is also six hex digits. */
export function isHexWord(token) {
  return HEX_WORD.test(token.text);
}

/** Tests for a token that could as well be a word, a number, a date or a ticket such as "#123". */
export function isAmbiguous(token) {
  const { notation, text } = token;
  if (notation === '#') return /^#\d{3,4}$/.test(text) && !GRAY_DIGITS.test(token.hex.slice(1));
  if (notation !== 'bare') return false;
  if (!OPAQUE_DIGITS.test(text) || isHexWord(token)) return true;
  return /^\d+$/.test(text) && !GRAY_DIGITS.test(text);
}
