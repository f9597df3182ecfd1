import { convertRgbToHex } from '../../color/hex';
import { createColor, parseName } from './importedNames';
import { assertColorCount, ImportError } from './importError';

const SIGNATURE = /^\s*GIMP Palette/i;
// GIMP writes "Name:", and Lospec writes the comment "#Palette Name:".
const NAME_LINE = /^(?:#\s*Palette )?Name:(.*)/i;
const IGNORED_LINE = /^(?:$|#|GIMP Palette|[a-z]+:)/i;
const RGB_LINE = /^(\d+)\s+(\d+)\s+(\d+)(?:\s(.*))?$/;
// Aseprite's extension of the format has an alpha column before the name.
const RGBA_HEADER = /^Channels: *RGBA/im;
const RGBA_LINE = /^(\d+)\s+(\d+)\s+(\d+)\s+\d+(?:\s(.*))?$/;

export function isGpl(text) {
  return SIGNATURE.test(text);
}

function parseColorLine(line, lineNumber, pattern) {
  const match = pattern.exec(line);
  const channels = match?.slice(1, 4).map(Number);
  if (!channels?.every((channel) => channel <= 255)) {
    const value = parseName(line);
    const message = `Invalid GPL line ${lineNumber}: expected three integers in 0..255, got "${value}"`;
    throw new ImportError('invalidLine', message, { lineNumber, value });
  }
  const [r, g, b] = channels;
  return createColor(convertRgbToHex({ r, g, b }), match[4]);
}

/** Parses a GIMP palette, which Inkscape, Krita and Aseprite also write. */
export function parseGpl(text) {
  const colorPattern = RGBA_HEADER.test(text) ? RGBA_LINE : RGB_LINE;
  const colors = [];
  let name = null;

  text.split('\n').forEach((rawLine, index) => {
    const line = rawLine.trim();
    name ??= parseName(NAME_LINE.exec(line)?.[1]);
    if (IGNORED_LINE.test(line)) return;
    colors.push(parseColorLine(line, index + 1, colorPattern));
    assertColorCount(colors.length);
  });
  return [{ name, colors }];
}
