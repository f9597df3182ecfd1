import { createLink, parseLink } from '../../libs/links';

test.each([
  ['fandeck://random', { action: 'random', parameters: {} }],
  ['fandeck:///random/', { action: 'random', parameters: {} }],
  [' Fandeck://Palette/AB-12 ', { action: 'palette', parameters: { id: 'ab-12' } }],
  [
    'fandeck://photo?uri=file%3A%2F%2F%2Fa.jpg',
    { action: 'photo', parameters: { uri: 'file:///a.jpg' } }
  ],
  ['https://example.com/palette/1', null]
])('parses %j', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

test('a name with URL syntax survives a round trip', () => {
  const parameters = { name: 'A&B=C #1 + 100% 春?', colors: '000000-FFFFFF' };

  expect(parseLink(createLink('import', parameters))).toEqual({ action: 'import', parameters });
});
