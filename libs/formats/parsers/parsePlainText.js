// Lists, spreadsheet rows and prose.
import { MAX_IMPORT_COLOR_COUNT } from '../../../constants/import';
import { getHexDeltaE } from '../../color/oklab';
import { createGroupBuilder } from './createGroupBuilder';
import { findColorTokens, isAmbiguous, isHexWord } from './findColorTokens';
import { findLabels, findNameColumn, getGaps, hasWord } from './findLabels';
import { assertColorCount } from './importError';

const LINE = /.+/g;
// Covers the rounding of a color that is written as whole HSL percentages.
const MAX_RESTATEMENT_DELTA_E = 1;
// "255" and "100" are more often a channel or the step of a ramp than a short hex value.
const SHORT_HEX = /^(?:(?=.*[a-f])...|(\d)\1\1)$/i;
// Longer text is not a list of short hex values, and can have a million three-digit numbers.
const MAX_SHORT_HEX_LIST_LENGTH = MAX_IMPORT_COLOR_COUNT * 10;

/** Tests whether `token` gives the previous color in another notation, as brand guides do. */
function isRestatement(token, previousToken) {
  if (!token.hex || !previousToken?.hex || token.notation === previousToken.notation) return false;
  if (!token.isFunction && !previousToken.isFunction) return false;
  const isExact = [token, previousToken].every(
    ({ isFunction, notation }) => !isFunction || notation.startsWith('rgb')
  );
  if (isExact) return token.hex === previousToken.hex;
  const deltaE = getHexDeltaE(token.hex, previousToken.hex);
  return deltaE < MAX_RESTATEMENT_DELTA_E;
}

/** Returns the lines that have tokens. `isList` tells that only punctuation surrounds them. */
function scanLines(text) {
  const options = { allowsShortHex: text.length <= MAX_SHORT_HEX_LIST_LENGTH };
  const lines = [];
  let colorCount = 0;
  for (const [lineText] of text.matchAll(LINE)) {
    const tokens = [];
    for (const token of findColorTokens(lineText, options)) {
      if (!isAmbiguous(token) && !isRestatement(token, tokens.at(-1))) colorCount += 1;
      assertColorCount(colorCount);
      tokens.push(token);
    }
    if (tokens.length === 0) continue;
    const isList = !getGaps(lineText, tokens).some(hasWord);
    lines.push({ text: lineText, tokens, isList, hasColor: !tokens.every(isAmbiguous) });
  }
  return lines;
}

/** Returns a predicate that decides, from the whole text, which ambiguous tokens are colors. */
function createColorFilter(lines) {
  const tokens = lines.flatMap((line) => line.tokens);
  const listedTokens = lines.flatMap((line) => (line.isList ? line.tokens : []));
  const hasBareColor = tokens.some((token) => token.notation === 'bare' && !isAmbiguous(token));
  const hasShortHex = listedTokens.some((token) => SHORT_HEX.test(token.text));
  const isBareList =
    listedTokens.filter((token) => token.notation === 'bare').length === tokens.length;

  return (token, line) => {
    if (!isAmbiguous(token)) return true;
    if (token.notation === '#') return line.isList || !hasWord(line.text.charAt(token.start - 2));
    const isInColorList = line.isList && (line.hasColor || hasBareColor || isBareList);
    if (token.text.length === 3) return isInColorList && hasShortHex;
    if (token.text.length === 8 || isHexWord(token)) return isInColorList;
    return hasBareColor || line.isList;
  };
}

/** Merges each restatement into the token before it, whose `end` then includes it. */
function mergeRestatements(tokens, tokenOfPreviousLine) {
  const mergedTokens = [];
  for (const token of tokens) {
    const previousToken = mergedTokens.at(-1);
    if (!isRestatement(token, previousToken ?? tokenOfPreviousLine))
      mergedTokens.push({ ...token });
    else if (previousToken) previousToken.end = token.end;
  }
  return mergedTokens;
}

/** A list keeps its repeated colors. A color that prose mentions again is read once. */
export function parsePlainText(text, paletteName) {
  const lines = scanLines(text);
  const isColor = createColorFilter(lines);
  const nameColumnIndex = findNameColumn(text);
  const builder = createGroupBuilder();
  let lastToken = null;

  for (const line of lines) {
    const colorTokens = line.tokens.filter((token) => isColor(token, line));
    const tokens = mergeRestatements(colorTokens, lastToken);
    const names = line.isList ? [] : findLabels(line.text, tokens, nameColumnIndex);
    tokens.forEach((token, index) => {
      const name = names[index];
      builder.addToken(token, { name, isRepeatable: line.isList || Boolean(name) });
    });
    lastToken = tokens.at(-1) ?? lastToken;
  }
  return builder.buildGroup(paletteName);
}
