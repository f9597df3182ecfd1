import { hashText } from '../../libs/hashText';

test.each([
  ['', 0x811c9dc5],
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968]
])('"%s" has its FNV-1a hash', (text, expectedHash) => {
  expect(hashText(text)).toBe(expectedHash);
});

test('a seed continues an earlier hash', () => {
  expect(hashText('bar', hashText('foo'))).toBe(hashText('foobar'));
});
