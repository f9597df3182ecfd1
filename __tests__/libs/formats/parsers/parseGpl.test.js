import { parseGpl } from '../../../../libs/formats/parsers/parseGpl';

const parseLines = (...lines) => parseGpl(['GIMP Palette', ...lines].join('\n'))[0];

test.each(['Name: Harbor', '#Palette Name: Harbor'])('reads the palette name from %j', (line) => {
  expect(parseLines(line, 'Columns: 4', '30 58 95').name).toBe('Harbor');
});

test.each([
  [' 30  58  95\tDeep Navy', 'Deep Navy'],
  ['30 58 95', null],
  ['30\t58\t95\t1e3a5f', null],
  ['30 58 95 Untitled', null]
])('reads the line %j', (line, name) => {
  expect(parseLines(line).colors).toEqual([{ hex: '#1E3A5F', name }]);
});

test('ignores a color in a comment', () => {
  expect(parseLines('# 255 0 0', '30 58 95').colors).toHaveLength(1);
});

test('skips the alpha column of an RGBA palette', () => {
  expect(parseLines('Channels: RGBA', '30 58 95 255 Navy').colors[0].name).toBe('Navy');
});

test.each(['30 58', '30 58 300'])('names the invalid line %j', (value) => {
  expect(() => parseLines('0 0 0', value)).toThrow(
    expect.objectContaining({ code: 'invalidLine', details: { lineNumber: 3, value } })
  );
});
