// Usage: npm run generate:packs
// Writes the third-party packs and the color name list from the installed dev dependencies.
import { readFileSync, writeFileSync } from 'node:fs';
import { colornames } from 'color-name-list/short';
import { v5 as createUuidV5 } from 'uuid';
import { convertHexToOklab } from '../../libs/color/oklab';
import { computeMood } from '../../libs/palette/mood';
import { listInterfacePalettes } from './interfaceScales';
import { listChartPalettes } from './mapsAndCharts';
import { listWadaPalettes } from './sanzoWada';

// Likes, widgets and links store palette ids, so this namespace and each palette's key are fixed.
const UUID_NAMESPACE = '6b1f0c52-8d3e-4a77-9c14-2f5e7ab0d963';

const PACKS = [
  { id: 'sanzo-wada', name: 'Sanzo Wada', publishedAt: '2027-01-09', palettes: listWadaPalettes() },
  {
    id: 'maps-and-charts',
    name: 'Maps and Charts',
    publishedAt: '2027-01-09',
    palettes: listChartPalettes()
  },
  {
    id: 'interface-scales',
    name: 'Interface Scales',
    publishedAt: '2027-01-09',
    palettes: listInterfacePalettes()
  }
];

function createPaletteRecord(packId, { key, name, colors, colorNames }) {
  const id = createUuidV5(`${packId}/${key}`, UUID_NAMESPACE);
  const hexes = colors.map((hex) => hex.toUpperCase());
  return { id, name, mood: computeMood(hexes), colors: hexes, colorNames };
}

/** Serializes `records` as a JSON array with one record per line. */
function serializeRecords(records, indent = '') {
  const lines = records.map((record) => `${indent}  ${JSON.stringify(record)}`);
  return `[\n${lines.join(',\n')}\n${indent}]`;
}

function writePack({ id, name, publishedAt, palettes }) {
  const records = palettes.map((palette) => createPaletteRecord(id, palette));
  const fields = Object.entries({ id, name, publishedAt, isStarter: false })
    .map(([key, value]) => `  "${key}": ${JSON.stringify(value)}`)
    .concat(`  "palettes": ${serializeRecords(records, '  ')}`);
  writeFileSync(`constants/packs/${id}.json`, `{\n${fields.join(',\n')}\n}\n`);
  console.log(`${id}: ${records.length} palettes`);
}

function writeColorNames() {
  const excludedNames = new Set(
    readFileSync('dev/packs/excludedColorNames.txt', 'utf8').split(/\r?\n/)
  );
  const records = colornames
    .filter(({ name }) => !excludedNames.has(name))
    // The search in libs/color/colorName.js depends on this order.
    .sort((first, second) => convertHexToOklab(first.hex).l - convertHexToOklab(second.hex).l)
    .map(({ hex, name }) => [hex.toUpperCase(), name]);
  writeFileSync('constants/colorNames.json', `${serializeRecords(records)}\n`);
  console.log(`colorNames: ${records.length} of ${colornames.length} names`);
}

PACKS.forEach(writePack);
writeColorNames();
