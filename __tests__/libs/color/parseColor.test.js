import { formatRgb } from 'culori';
import * as fc from 'fast-check';
import { isHex } from '../../../libs/color/hex';
import { parseColor } from '../../../libs/color/parseColor';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test.each([
  ['1e3a5f', '#1E3A5F'],
  [' #1E3A5F ', '#1E3A5F'],
  ['#1e3a5f;\n', '#1E3A5F'],
  ['＃１Ｅ３Ａ５Ｆ', '#1E3A5F'],
  ['#abc', '#AABBCC'],
  ['rgb(30, 58, 95)', '#1E3A5F'],
  ['RGB( 30 58 95 )', '#1E3A5F'],
  ['rgb(1,1,1)', '#010101']
])('parses %p as %s', (input, expected) => {
  expect(parseColor(input)).toBe(expected);
});

test.each([
  '',
  '#',
  '#12',
  '#1234',
  '#12345',
  '#1E3A5F80',
  '#GGGGGG',
  'red',
  'rgb(256, 0, 0)',
  'rgb(1, 2)'
])('rejects %p', (input) => {
  expect(parseColor(input)).toBeNull();
});

test('parses the rgb() text that culori writes', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(parseColor(formatRgb(hex))).toBe(hex);
  });
});

test('any text gives null or a stored-form hex', () => {
  assertProperty(fc.oneof(fc.string(), fc.stringMatching(/^ ?#?[0-9a-g]{2,8}$/)), (input) => {
    const result = parseColor(input);

    expect(result === null || isHex(result)).toBe(true);
  });
});
