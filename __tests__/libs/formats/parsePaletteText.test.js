import { parsePaletteText } from '../../../libs/formats/parsePaletteText';

const NAVY_AND_TEAL = ['#1E3A5F', '#3F7C85'];

const parseColors = (text) => parsePaletteText(text).flatMap((group) => group.colors);
const parseHexes = (text) => parseColors(text).map((color) => color.hex);
const parseNames = (text) => parseColors(text).map((color) => color.name);

describe('lists', () => {
  test.each([' ', ',', ', ', ';', '\t', '\n', '\r\n', '\r', '|', '/', '-', '_', '、', ' and '])(
    'reads hex values that are separated by %j',
    (separator) => {
      expect(parseHexes(['1e3a5f', '#3F7C85'].join(separator))).toEqual(NAVY_AND_TEAL);
    }
  );

  test.each([
    ['no separator', '#1e3a5f#3f7c85'],
    ['a byte order mark', '\uFEFF1e3a5f\n3f7c85'],
    ['curly quotes', '“#1E3A5F”, ‘3F7C85’'],
    ['a JavaScript array', "['#1e3a5f', '#3f7c85',]"],
    ['0x prefixes', '0x1E3A5F 0xFF3F7C85'],
    ['a space after the hash', '# 1E3A5F\n# 3F7C85'],
    ['full-width characters', '＃１Ｅ３Ａ５Ｆ　＃３Ｆ７Ｃ８５'],
    ['alpha after the color', '#1e3a5fcc #3f7c85ff'],
    ['the alpha-first values of Paint.NET', 'FF1E3A5F\n803F7C85'],
    ['ramp steps', '100 #1E3A5F\n200 #3F7C85']
  ])('reads a list with %s', (_, text) => {
    expect(parseHexes(text)).toEqual(NAVY_AND_TEAL);
  });

  test.each([
    ['f00 369 000', ['#FF0000', '#336699', '#000000']],
    ['264653\n112233', ['#264653', '#112233']],
    ['1e3a5f, facade', ['#1E3A5F', '#FACADE']]
  ])('reads the words and numbers in the list %j as colors', (text, expected) => {
    expect(parseHexes(text)).toEqual(expected);
  });

  test('keeps an rgb() color that is close to the hex value before it', () => {
    expect(parseHexes('#1E3A5F rgb(31, 58, 95)')).toEqual(['#1E3A5F', '#1F3A5F']);
  });

  test('keeps the repeated colors of a list', () => {
    expect(parseHexes('#808080\n#808080')).toEqual(['#808080', '#808080']);
  });

  test.each(['#1E3A5', '1E3A5FF', '#FFOO00', 'rgb(300, 0, 0)'])(
    'reports the mistyped color %s',
    (value) => {
      expect(parsePaletteText(`3F7C85 ${value}`)[0].skippedValues).toEqual([value]);
    }
  );
});

test.each([
  ['rgb(30, 58, 95)', '#1E3A5F'],
  ['RGBA(30,58,95,.5)', '#1E3A5F'],
  ['rgb(30 58 95 / 50%)', '#1E3A5F'],
  ['rgb(100%, 0%, 0%)', '#FF0000'],
  ['RGB: 30, 58, 95', '#1E3A5F'],
  ['hsl(120deg 100% 25%)', '#008000'],
  ['hsl(-0.5turn, 100%, 50%)', '#00FFFF'],
  ['hsl(0, 0%, 1%)', '#030303'],
  ['hsb(60, 100%, 100%)', '#FFFF00'],
  ['oklch(62.3% 0.214 259.815)', '#2B7FFF'],
  ['lab(54.29 80.8 69.89)', '#FF0000'],
  ['cmyk(0%, 100%, 100%, 20%)', '#CC0000']
])('reads %s as %s', (text, expected) => {
  expect(parseHexes(text)).toEqual([expected]);
});

describe('prose', () => {
  test.each([
    ['hex words', 'The facade of this decade is bad, so add 1E3A5F or 3F7C85.'],
    ['order and invoice numbers', 'For order #123 and invoice 202401, use #1E3A5F with #3F7C85.'],
    ['a date', 'Approved on 20240101: 1E3A5F and 3F7C85'],
    ['an address', 'See https://example.com/a1b2c3#abcdef for #1E3A5F and #3F7C85'],
    ['a second mention', 'Put #1E3A5F on #3F7C85 and keep #1e3a5f for the logo.'],
    ['the same colors as RGB', 'HEX #1E3A5F\nRGB 30, 58, 95\n#3F7C85 rgb(63, 124, 133)']
  ])('ignores %s', (_, text) => {
    expect(parseHexes(text)).toEqual(NAVY_AND_TEAL);
  });

  test('reads six decimal digits as a color next to other hex values without a hash', () => {
    expect(parseHexes('Our colors are 264653 and 2A9D8F.')).toEqual(['#264653', '#2A9D8F']);
  });
});

test.each([
  ['a block comment', '/* #FF0000\n#00FF00 */ #1E3A5F #3F7C85'],
  ['a line comment', '#1E3A5F // was #FF0000\n#3F7C85'],
  ['an XML comment', '#1E3A5F <!-- #FF0000 --> #3F7C85'],
  ['a hash comment', '# old: ff0000\n1E3A5F # was 00ff00\n3F7C85'],
  ['a header comment', '#Description: based on ff0000\n1E3A5F\n3F7C85'],
  ['a Paint.NET comment', ';paint.net Palette File\n;FFFF0000\nFF1E3A5F ; FF00FF00\nFF3F7C85']
])('ignores the colors in %s', (_, text) => {
  expect(parseHexes(text)).toEqual(NAVY_AND_TEAL);
});

describe('names', () => {
  test.each([
    ['after the color', '#1E3A5F Navy\n#3F7C85 Teal'],
    ['in a numbered list', '1. Navy - #1E3A5F\n2. Teal (#3F7C85)'],
    ['in Markdown', '- **Navy**: `#1E3A5F`\n| Teal | #3F7C85 |'],
    ['joined by "and"', 'Navy #1E3A5F and Teal #3F7C85'],
    ['on one line', 'Navy #1E3A5F, Teal #3F7C85'],
    ['in spreadsheet cells', 'Navy\t1E3A5F\t30\t58\t95\nTeal\t3F7C85\t63\t124\t133'],
    ['in the Name column', 'Use,Hex,Name\n"Logo, text",#1E3A5F,Navy\nLinks,#3F7C85,"Teal"'],
    ['of CSS variables', ':root { --navy: #1e3a5f; --color-teal: rgb(63 124 133); }'],
    ['of Sass variables', '$navy: #1e3a5f;\n$teal: #3f7c85;'],
    ['of JavaScript keys', "export default { navy: '#1e3a5f', teal: '#3f7c85' };"],
    ['of JSON keys', '{"navy": "264653", "teal": "3f7c85"}'],
    ['of JSON objects', '[{"name": "Navy", "hex": "264653"}, {"name": "Teal", "color": "#3f7c85"}]']
  ])('reads names %s', (_, text) => {
    expect(parseNames(text).map((name) => name.toLowerCase())).toEqual(['navy', 'teal']);
  });

  test('takes no name from the sentence around a color', () => {
    expect(parseNames('Use #1E3A5F for headers')).toEqual([null]);
  });

  test('reads the palette name of a Lospec download', () => {
    expect(parsePaletteText(';Palette Name: Berry\r\nFF1E3A5F')[0].name).toBe('Berry');
  });
});

describe('code', () => {
  test.each([
    ['id selectors', '#facade, a:not(#add) { color: #1e3a5f } div#bed{color:#3f7c85}'],
    ['references', 'a { fill: url(#abc123); color: #1e3a5f; background: #3f7c85 }'],
    ['numbers', 'a { z-index: 999999; color: #1e3a5f; background: #3f7c85 }'],
    ['repeated uses', 'a { color: #1e3a5f } b { color: #3f7c85; border: 1px solid #1E3A5F }']
  ])('ignores %s in a style sheet', (_, text) => {
    expect(parseHexes(text)).toEqual(NAVY_AND_TEAL);
  });

  test('reads the color keywords of CSS', () => {
    expect(parseHexes('.red { color: tomato; display: none; }')).toEqual(['#FF6347']);
  });

  test('reads alpha first in an Android color resource', () => {
    expect(parseHexes('<color name="navy">#FF1E3A5F</color>')).toEqual(['#1E3A5F']);
  });

  test('makes a group of each nested JSON array', () => {
    expect(parsePaletteText('[["#111", "#222"], ["#333", "#444"]]')).toHaveLength(2);
  });
});

test.each([
  'https://coolors.co/1e3a5f-3f7c85',
  'https://coolors.co/palette/1e3a5f-3f7c85?ref=abc123',
  'Look: coolors.co/visualizer/1E3A5F-3F7C85!',
  'Open fandeck://import?name=%23abc123&colors=1E3A5F-3F7C85.'
])('reads the link in %j', (text) => {
  expect(parseHexes(text)).toEqual(NAVY_AND_TEAL);
});

test.each([
  ['white space', ' \n', 'empty'],
  ['prose without colors', 'A decade of bad coffee', 'noColors'],
  ['three decimal numbers', '255 128 100', 'noColors'],
  ['a link that is cut off', 'fandeck://import?colors=1E3A5F-3F7', 'invalidLink'],
  ['5,001 colors', '#1E3A5F\n'.repeat(5001), 'tooManyColors']
])('rejects %s', (_, text, code) => {
  expect(() => parsePaletteText(text)).toThrow(expect.objectContaining({ code }));
});

test('accepts 5,000 colors', () => {
  expect(parseHexes('#1E3A5F\n'.repeat(5000))).toHaveLength(5000);
});
