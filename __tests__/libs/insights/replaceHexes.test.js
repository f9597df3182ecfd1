import { replaceHexes } from '../../../libs/insights/replaceHexes';
import { HARBOR } from '../../support/exportPalettes';

test.each([
  ['manual', ['Deep Navy', 'Sand']],
  ['curated', [null, 'Sand']]
])('changing the first color of a %s palette leaves the names %j', (kind, expected) => {
  const { colors } = replaceHexes({ ...HARBOR, kind }, ['#000000', '#F3E3C3']);
  expect(colors.map((color) => color.name)).toEqual(expected);
});
