import { MAX_IMPORT_BYTE_LENGTH } from '../../../../constants/import';
import { parseProcreate } from '../../../../libs/formats/parsers/parseProcreate';
import { createZipFile } from '../../../support/importFiles';

const BRICK = { hue: 0, saturation: 0.5, brightness: 0.8, alpha: 1, colorSpace: 0 };
const BRICK_GROUP = { name: 'Clay', colors: [{ hex: '#CC6666', name: null }] };

async function parseContent(content) {
  return parseProcreate(await createZipFile('Swatches.json', JSON.stringify(content)));
}

test.each([
  ['the array form', [{ name: 'Clay', swatches: [BRICK] }]],
  ['the object form', { name: 'Clay', swatches: [BRICK] }],
  ['null gaps', { name: 'Clay', swatches: [null, BRICK, null] }]
])('reads %s', async (_, content) => {
  expect(await parseContent(content)).toEqual([BRICK_GROUP]);
});

test('converts Display P3 to sRGB', async () => {
  const [group] = await parseContent({ swatches: [{ ...BRICK, colorSpace: 1 }] });
  expect(group.colors[0].hex).toBe('#DB5E63');
});

test.each([
  ['a palette without swatches', { name: 'Clay' }, 'damaged'],
  ['a swatch without a hue', { swatches: [{ brightness: 1 }] }, 'damaged'],
  ['5,001 colors', { swatches: Array(5001).fill(BRICK) }, 'tooManyColors'],
  ['more than 5 MB of unzipped data', ' '.repeat(MAX_IMPORT_BYTE_LENGTH), 'tooLarge']
])('rejects %s', async (_, content, code) => {
  await expect(parseContent(content)).rejects.toMatchObject({ code });
});

test('rejects more than 5 MB of unzipped data when the zip declares less', async () => {
  const bytes = Buffer.from(
    await createZipFile('Swatches.json', ' '.repeat(MAX_IMPORT_BYTE_LENGTH + 1))
  );
  const declaredSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(100, declaredSizeOffset);

  await expect(parseProcreate(bytes)).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each([
  ['another kind of zip', 'word/document.xml', 'unsupported'],
  ['invalid JSON', 'Swatches.json', 'damaged']
])('rejects %s', async (_, path, code) => {
  await expect(parseProcreate(await createZipFile(path, '<xml>'))).rejects.toMatchObject({ code });
});
