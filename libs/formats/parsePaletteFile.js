import { ASE_SIGNATURE } from './aseConstants';
import { parsePaletteText } from './parsePaletteText';
import { assertByteLength, ImportError } from './parsers/importError';
import { parseAse } from './parsers/parseAse';
import { parseProcreate } from './parsers/parseProcreate';

const BINARY_FORMATS = [
  { extension: 'ase', signature: ASE_SIGNATURE, parseBytes: parseAse },
  { extension: 'swatches', signature: 'PK\x03\x04', parseBytes: parseProcreate }
];
const SIGNATURE_BYTE_LENGTH = 4;
// Binary formats and UTF-16 text have control characters. A PDF file can be without any.
const NON_TEXT_CONTENT = /[\0-\x08]|^%PDF/;
const BRACED_EXTENSIONS = ['css', 'scss', 'less', 'json'];

function isUnclosed(extension, text) {
  if (extension === 'svg') return !text.includes('</svg>');
  return BRACED_EXTENSIONS.includes(extension) && text.lastIndexOf('{') > text.lastIndexOf('}');
}

function parseTextFile(extension, bytes) {
  const text = new TextDecoder().decode(bytes);
  if (NON_TEXT_CONTENT.test(text)) {
    throw new ImportError('unsupported', 'Unsupported file: not ASE, Procreate or UTF-8 text');
  }
  if (isUnclosed(extension, text)) {
    throw new ImportError(
      'truncated',
      `File is truncated: the .${extension} content is not closed`
    );
  }
  return parsePaletteText(text);
}

/**
 * Resolves to the groups of a file, `[{ name, colors: [{ hex, name }] }]`, with null for an absent
 * name. A color from CMYK also has `isApproximate`, and a group with mistyped colors has
 * `skippedValues`. The content selects the parser, so a renamed file works. Rejects with an
 * ImportError.
 */
export async function parsePaletteFile(fileName, bytes) {
  assertByteLength(bytes.length);
  if (bytes.length === 0) throw new ImportError('empty', `File "${fileName}" is empty`);

  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_LENGTH));
  const format = BINARY_FORMATS.find(({ signature }) => signature === header);
  if (format) return format.parseBytes(bytes);

  const extension = fileName.split('.').at(-1).toLowerCase();
  const expectedFormat = BINARY_FORMATS.find((candidate) => candidate.extension === extension);
  if (!expectedFormat) return parseTextFile(extension, bytes);

  const code = expectedFormat.signature.startsWith(header) ? 'truncated' : 'unsupported';
  throw new ImportError(code, `File "${fileName}" is ${code}: it has no .${extension} signature`);
}
