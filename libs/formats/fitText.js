/** Line height as a multiple of the font size. */
export const LINE_SPACING = 1.2;

const SHRINK_FACTOR = 0.94;
const FIRST_FULL_WIDTH_CODE_POINT = 0x900;
const EMOJI = /\p{Extended_Pictographic}/u;

function estimateCharacterWidth(character) {
  if (EMOJI.test(character)) return 1.4;
  if (character.codePointAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) return 1.05;
  return character === character.toLowerCase() ? 0.6 : 0.85;
}

/** Returns a generous width in em, for text that the system draws in fonts of its own choice. */
export function estimateTextWidth(text) {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** Breaks at spaces, and inside a word only when that word is wider than `maxWidth`. */
function wrapText(text, maxWidth, measureText) {
  const segments = text
    .split(/(?= )/)
    .flatMap((word) => (measureText(word.trim()) > maxWidth ? [...word] : word));
  const lines = [segments[0]];
  for (const segment of segments.slice(1)) {
    const extendedLine = lines.at(-1) + segment;
    if (measureText(extendedLine) <= maxWidth) lines[lines.length - 1] = extendedLine;
    else lines.push(segment.trim());
  }
  return lines;
}

/**
 * Wraps `text`, and shrinks it from `maxFontSize` until all of it fits in `box`.
 * `measureText(text)` returns a width in em. Returns `{ fontSize, lines }`.
 */
export function fitText({ text, box, maxFontSize }, measureText) {
  const textWidth = measureText(text);
  for (let fontSize = maxFontSize; ; fontSize *= SHRINK_FACTOR) {
    const maxWidth = box.width / fontSize;
    const lines = textWidth <= maxWidth ? [text] : wrapText(text, maxWidth, measureText);
    if (lines.length * fontSize * LINE_SPACING <= box.height) return { fontSize, lines };
  }
}
