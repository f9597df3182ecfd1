import { createFileName } from '../../../libs/formats/fileName';

test.each([
  ['Harbor at Dusk', 'Harbor at Dusk.ase'],
  ['Red/Blue', 'Red-Blue.ase'],
  ['C:\\Colors|2', 'C-Colors-2.ase'],
  ['What? "100%" [draft] #1', 'What 100 draft 1.ase'],
  ['../../secret', 'secret.ase'],
  ['.hidden.', 'hidden.ase'],
  ['photo\u202Egnp', 'photognp.ase'],
  ['日本の春 🌸', '日本の春 🌸.ase'],
  ['???', 'Palette.ase']
])('names the file of %j %j', (name, expected) => {
  expect(createFileName(name, 'ase')).toBe(expected);
});

test('keeps the suffix after a name of the maximum length', () => {
  expect(createFileName('x'.repeat(60), 'png', ' wallpaper')).toBe(
    `${'x'.repeat(50)} wallpaper.png`
  );
});

test('stays within the 255 bytes that file systems allow', () => {
  const fileName = createFileName('🌸'.repeat(60), 'tokens.json');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
