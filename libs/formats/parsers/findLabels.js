// Digits, the alphabets from Latin to Greek Extended, and the East Asian scripts.
const WORD_CHARACTER = /[a-z\d\u00C0-\u1FFF\u3040-\uD7AF]/i;
const CELL_SEPARATOR = /[\t,;|]/;
const ITEM_SEPARATOR = /[\t,;|](?: and )?|^ and /;
const CELL = /(?:"([^"]*)"|([^\t,;|]*))(?:[\t,;|]|$)/g;
const NAME_HEADER = /^ *(?:colou?r )?name *$/i;
const LIST_NUMBER = /^\s*\d+[.)]\s/;
const LEADING_PUNCTUATION = /^[\s"'“”‘’`*•·:=.()[\]<>→–—-]+/;
const TRAILING_PUNCTUATION = /[\s"'“”‘’`*•·:=.([<>→–—-]+$/;
const NOTATION_WORD = /\b(?:hex(?: ?code)?|rgb|html)\b/gi;
const NON_NAME = /^(?:[\d\s.%/&+]*|and|or)$/i;
const MAX_HEADER_LENGTH = 500;
const MAX_LABEL_LENGTH = 100;
const MAX_LABEL_WORD_COUNT = 5;

export function hasWord(text) {
  return WORD_CHARACTER.test(text);
}

/** Returns the text of `line` before, between and after `tokens`. */
export function getGaps(line, tokens) {
  return Array.from({ length: tokens.length + 1 }, (_, index) =>
    line.slice(tokens[index - 1]?.end, tokens[index]?.start)
  );
}

function splitCells(line) {
  return Array.from(line.matchAll(CELL), ([, quotedText, plainText]) => quotedText ?? plainText);
}

/** Returns the index of the "Name" column when `text` starts with a header row, or -1. */
export function findNameColumn(text) {
  const [firstLine] = text.slice(0, MAX_HEADER_LENGTH).split('\n');
  const headers = splitCells(firstLine);
  return headers.length > 1 ? headers.findIndex((header) => NAME_HEADER.test(header)) : -1;
}

function cleanLabel(cell) {
  const label = cell
    .slice(0, MAX_LABEL_LENGTH)
    .replace(LIST_NUMBER, '')
    .replace(NOTATION_WORD, '')
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '');
  const balancedLabel = label.includes('(') ? label : label.replace(/[)\]]$/, '');
  return NON_NAME.test(balancedLabel) ? '' : balancedLabel;
}

function findLabel(textBefore, textAfter) {
  const labelsBefore = textBefore.split(CELL_SEPARATOR).reverse().map(cleanLabel);
  const labelsAfter = textAfter.split(CELL_SEPARATOR).map(cleanLabel);
  const isInSentence = labelsBefore[0] && labelsAfter[0];
  const label = labelsAfter[0] || [...labelsBefore, ...labelsAfter].find(Boolean);
  if (!label || isInSentence) return null;
  return label.split(/\s+/).length <= MAX_LABEL_WORD_COUNT ? label : null;
}

/**
 * Returns the name written next to each of `tokens`, as in "Navy: #1E3A5F". Several colors on one
 * line have names only when each is a list item of its own, as in "Navy #1E3A5F, Teal #3F7C85".
 */
export function findLabels(line, tokens, nameColumnIndex) {
  if (tokens.length === 0) return [];
  if (tokens.length === 1 && nameColumnIndex >= 0) return [splitCells(line)[nameColumnIndex]];
  const gaps = getGaps(line, tokens);
  if (tokens.length === 1) return [findLabel(gaps[0], gaps[1])];
  if (!gaps.slice(1, -1).every((gap) => ITEM_SEPARATOR.test(gap))) return [];

  const cellLists = gaps.map((gap) => gap.split(ITEM_SEPARATOR));
  const labels = tokens.map((_, index) =>
    findLabel(cellLists[index].at(-1), cellLists[index + 1][0])
  );
  return labels.every(Boolean) ? labels : [];
}
