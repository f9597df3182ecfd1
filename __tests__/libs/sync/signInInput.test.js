import { isCompleteEmail, parseCode } from '../../../libs/sync/signInInput';

test.each([
  ['012345', '012345'],
  ['12', '12'],
  [' 123 456\n', '123456'],
  ['123-456', '123456'],
  ['１２３４５６', '123456'],
  ['Valid for 10 minutes: 123456.', '123456'],
  ['1234567', '123456'],
  ['no digits', '']
])('parseCode(%j) is %j', (text, expected) => {
  expect(parseCode(text)).toBe(expected);
});

test.each([
  ['ada+colors@mail.example.com', true],
  ['zoë@bücher.example', true],
  ['', false],
  ['ada@example', false],
  ['ada@example.', false],
  ['ada lovelace@example.com', false]
])('isCompleteEmail(%j) is %s', (email, expected) => {
  expect(isCompleteEmail(email)).toBe(expected);
});
