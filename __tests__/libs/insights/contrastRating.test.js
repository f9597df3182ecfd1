import {
  countPassingPairs,
  formatRatio,
  rateContrast
} from '../../../libs/insights/contrastRating';

test.each([
  ['#595959', 'aaa'],
  ['#5A5A5A', 'aa'],
  ['#767676', 'aa'],
  ['#777777', 'aaLarge'],
  ['#949494', 'aaLarge'],
  ['#959595', 'fail']
])('rates %s on white as %s', (hex, level) => {
  expect(rateContrast(hex, '#FFFFFF').level).toBe(level);
});

test.each([
  [4.499, 1, '4.4'],
  [4.499, 2, '4.49'],
  [4.5, 1, '4.5'],
  [21, 1, '21.0']
])('rounds the ratio %f down to %i decimals', (ratio, decimalCount, expected) => {
  expect(formatRatio(ratio, decimalCount)).toBe(expected);
});

test('shows black on white as 21', () => {
  expect(formatRatio(rateContrast('#000000', '#FFFFFF').ratio)).toBe('21.0');
});

test('counts each pair once', () => {
  expect(countPassingPairs(['#000000', '#111111', '#FFFFFF'])).toEqual({
    passingCount: 2,
    pairCount: 3
  });
});
