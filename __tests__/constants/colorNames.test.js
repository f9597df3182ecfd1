import { readFileSync } from 'node:fs';
import path from 'node:path';
import COLOR_NAMES from '../../constants/colorNames.json';
import { isHex } from '../../libs/color/hex';
import { convertHexToOklab } from '../../libs/color/oklab';
import { getNameError } from '../../libs/palette/names';

test('every entry is a hex and a valid name', () => {
  expect(COLOR_NAMES.filter(([hex, name]) => !isHex(hex) || getNameError(name))).toEqual([]);
});

test('entries are sorted by OKLab lightness', () => {
  const lightnesses = COLOR_NAMES.map(([hex]) => convertHexToOklab(hex).l);

  expect(lightnesses).toEqual([...lightnesses].sort((first, second) => first - second));
});

test('no excluded name is listed', () => {
  const exclusionsPath = path.join(__dirname, '../../dev/packs/excludedColorNames.txt');
  const excludedNames = new Set(readFileSync(exclusionsPath, 'utf8').split(/\r?\n/));

  expect(COLOR_NAMES.filter(([, name]) => excludedNames.has(name))).toEqual([]);
});
