import * as fc from 'fast-check';
import { convertRgbToHex } from '../../../../libs/color/hex';
import { CODE_FORMATS } from '../../../../libs/formats/code/codeFormats';
import { parseLink } from '../../../../libs/links';
import { HARBOR, paletteArbitrary } from '../../../support/exportPalettes';

const { hex, css, tailwind, tokens, svg, link } = CODE_FORMATS;

function assertForAnyPalette(assertion) {
  const property = fc.property(paletteArbitrary, (palette) => {
    const hexes = palette.colors.map((color) => color.hex);
    assertion(palette, hexes);
  });
  fc.assert(property, { seed: 1 });
}

test('the hex list has one color on each line', () => {
  expect(hex.encode(HARBOR)).toBe('#1E3A5F\n#F3E3C3');
});

describe('CSS', () => {
  test('declares a custom property for each color', () => {
    expect(css.encode(HARBOR).split('\n')).toEqual([
      '/* Harbor at Dusk */',
      ':root {',
      '  --harbor-at-dusk-deep-navy: #1E3A5F;',
      '  --harbor-at-dusk-sand: #F3E3C3;',
      '}'
    ]);
  });

  test('keeps the palette name inside its comment', () => {
    const code = css.encode({ ...HARBOR, name: '*/ a{} </style>' });
    expect(code.split('\n')[0]).toBe('/* *\\/ a{} <\\/style> */');
  });

  test('gives every color a valid property name of its own', () => {
    assertForAnyPalette((palette, hexes) => {
      const matches = css.encode(palette).matchAll(/^ {2}(--[a-z0-9-]+): (#\w{6});$/gm);
      const hexesByProperty = new Map([...matches].map((match) => match.slice(1)));
      expect([...hexesByProperty.values()]).toEqual(hexes);
    });
  });
});

test('the Tailwind theme declares a color variable for each color', () => {
  expect(tailwind.encode(HARBOR).split('\n')).toEqual([
    '/* Harbor at Dusk */',
    '@theme {',
    '  --color-harbor-at-dusk-deep-navy: #1E3A5F;',
    '  --color-harbor-at-dusk-sand: #F3E3C3;',
    '}'
  ]);
});

describe('design tokens', () => {
  test('describe a color by its sRGB components and hex', () => {
    expect(JSON.parse(tokens.encode(HARBOR))['harbor-at-dusk']['deep-navy']).toEqual({
      $type: 'color',
      $value: { colorSpace: 'srgb', components: [0.1176, 0.2275, 0.3725], hex: '#1E3A5F' }
    });
  });

  test('round-trip the palette name and every color', () => {
    assertForAnyPalette((palette, hexes) => {
      const [{ $description, ...group }] = Object.values(JSON.parse(tokens.encode(palette)));
      const tokenHexes = Object.values(group).map(({ $value }) => {
        const [r, g, b] = $value.components.map((component) => component * 255);
        return convertRgbToHex({ r, g, b });
      });
      expect($description).toBe(palette.name);
      expect(tokenHexes.sort()).toEqual(hexes.sort());
    });
  });
});

describe('SVG', () => {
  test('has a named group with a rectangle for each color', () => {
    const matches = svg.encode(HARBOR).matchAll(/<g id="(.+)">\s*<rect fill="(#\w+)"/g);
    expect([...matches].map((match) => match.slice(1))).toEqual([
      ['deep-navy', '#1E3A5F'],
      ['sand', '#F3E3C3']
    ]);
  });

  test('escapes markup in the palette name', () => {
    expect(svg.encode({ ...HARBOR, name: 'R&B </title><script>' })).toContain(
      '<title>R&amp;B &lt;/title&gt;&lt;script&gt;</title>'
    );
  });
});

test('the link round-trips the palette name and every color', () => {
  assertForAnyPalette((palette, hexes) => {
    expect(parseLink(link.encode(palette))).toEqual({
      action: 'import',
      parameters: { name: palette.name, colors: hexes.join('-').replaceAll('#', '') }
    });
  });
});
