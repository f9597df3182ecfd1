import { listContrastFixes } from '../../../libs/insights/listContrastFixes';

test.each([
  ['fails AA', '#999999', 'aa', ['text', 'background']],
  ['passes only AA', '#767676', 'aaa', ['text']],
  ['passes AAA', '#000000', 'aaa', []]
])('offers the reachable fixes for a pair that %s', (_, textHex, expectedLevel, expectedParts) => {
  const { level, fixes } = listContrastFixes(textHex, '#FFFFFF');
  expect([level, fixes.map((fix) => fix.part)]).toEqual([expectedLevel, expectedParts]);
});
