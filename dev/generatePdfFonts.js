// Usage: npm run generate:pdf-fonts
// Writes the subsets of the app's fonts that PDF files embed. pdf-lib compresses each font in one
// synchronous call, which blocks the JavaScript thread in proportion to the size of the font.
const { copyFile, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts');
// fontkit reads a 10-byte header for empty glyphs too, past the end of a file that ends with one.
const PADDING = new Uint8Array(12);

// Inclusive code point ranges.
const LATIN = [
  [0x20, 0x7e], // Basic Latin
  [0xa1, 0xac], // Latin-1, without the soft hyphen
  [0xae, 0x17f], // Latin-1 and Latin Extended-A
  [0x218, 0x21b], // Romanian
  [0x2010, 0x2026], // Dashes, quotation marks and the ellipsis
  [0x2080, 0x2089], // Subscript digits
  [0x20ac, 0x20ac], // €
  [0x2116, 0x2116], // №
  [0x2122, 0x2122] // ™
];
const EXTENDED_LATIN = [
  [0x180, 0x259], // Latin Extended-B, up to the schwa
  [0x2bb, 0x2bb], // The Hawaiian okina
  [0x1e00, 0x1eff] // Latin Extended Additional, with Vietnamese
];
const GREEK = [[0x384, 0x3ce]];
const CYRILLIC = [
  [0x400, 0x45f],
  [0x490, 0x4ff]
];

function listCharacters(ranges) {
  const codePoints = ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset)
  );
  return String.fromCodePoint(...codePoints);
}

const SUBSETS = [
  {
    family: 'bricolage-grotesque',
    sourcePath: '700Bold/BricolageGrotesque_700Bold.ttf',
    characters: listCharacters(LATIN)
  },
  {
    family: 'inter',
    sourcePath: '600SemiBold/Inter_600SemiBold.ttf',
    characters: listCharacters([...LATIN, ...EXTENDED_LATIN, ...GREEK, ...CYRILLIC])
  },
  {
    family: 'jetbrains-mono',
    sourcePath: '600SemiBold/JetBrainsMono_600SemiBold.ttf',
    characters: '#0123456789ABCDEF RGB/'
  }
];

async function writeSubset({ family, sourcePath, characters }) {
  const packageDirectory = path.dirname(require.resolve(`@expo-google-fonts/${family}`));
  const source = await readFile(path.join(packageDirectory, sourcePath));
  // Without layout features, each character maps to exactly one glyph.
  const subset = await subsetFont(source, characters, {
    targetFormat: 'sfnt',
    noHinting: true,
    keepFeatures: [],
    dropTables: ['GSUB', 'GPOS', 'GDEF', 'STAT']
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, `pdf-${family}.ttf`), [subset, PADDING]);
  await copyFile(
    path.join(packageDirectory, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, `pdf-${family}.license.txt`)
  );
}

async function writeSubsets() {
  for (const subset of SUBSETS) await writeSubset(subset);
}

writeSubsets();
