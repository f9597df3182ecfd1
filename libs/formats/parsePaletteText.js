import { listHexes } from '../color/hex';
import { assertByteLength, ImportError } from './parsers/importError';
import { isCode, parseCode } from './parsers/parseCode';
import { parseExportedCss } from './parsers/parseExportedCss';
import { isGpl, parseGpl } from './parsers/parseGpl';
import { parseJson } from './parsers/parseJson';
import { parseLinks } from './parsers/parseLinks';
import { parsePlainText } from './parsers/parsePlainText';
import { isSvg, parseSvg } from './parsers/parseSvg';
import { removeComments } from './parsers/removeComments';

const LINE_BREAK = /\r\n?/g;
const WIDE_SPACE = /[\u00A0\u202F\u3000]/g;
// East Asian keyboards type these for the ASCII characters from "!" to "~".
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]+/g;
const PALETTE_NAME_COMMENT = /^[;#] ?Palette Name:(.*)/im;
const ADDRESS = /\b(?:[a-z]{3,10}:\/\/|coolors\.co\/)[^\s"'<>)]*/gi;

function convertWideCharacters(text) {
  return text
    .replace(WIDE_SPACE, ' ')
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'));
}

/** Reads the links in `text`, then the colors around them unless the links hold those already. */
function parseFreeText(text) {
  const content = removeComments(convertWideCharacters(text));
  const linkGroups = parseLinks(content);
  const parseGroup = isCode(content) ? parseCode : parsePlainText;
  const group = parseGroup(content.replace(ADDRESS, ''), PALETTE_NAME_COMMENT.exec(text)?.[1]);

  const linkedHexes = new Set(linkGroups.flatMap(({ colors }) => listHexes(colors)));
  const hasNewColor = group.colors.some(({ hex }) => !linkedHexes.has(hex));
  return hasNewColor ? [...linkGroups, group] : linkGroups;
}

function parseGroups(text) {
  if (isGpl(text)) return parseGpl(text);
  if (isSvg(text)) return parseSvg(text);
  const trimmedText = text.trim();
  return parseJson(trimmedText) ?? parseExportedCss(trimmedText) ?? parseFreeText(trimmedText);
}

/** Returns the groups in pasted text, a link or a text file, as parsePaletteFile describes them. */
export function parsePaletteText(rawText) {
  assertByteLength(rawText.length);
  const text = rawText.replace(LINE_BREAK, '\n');
  if (text.trim() === '') throw new ImportError('empty', 'Input is empty');

  const groups = parseGroups(text);
  if (!groups.some((group) => group.colors.length > 0)) {
    throw new ImportError('noColors', 'Text has no colors');
  }
  return groups;
}
