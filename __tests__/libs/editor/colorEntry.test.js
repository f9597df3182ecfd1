import { createEntry, editEntry, submitEntry } from '../../../libs/editor/colorEntry';

const SAGE = '#85A99B';
const ENTRY = createEntry(SAGE);

function typeCharacters(text) {
  const prefixes = [...text].map((_, index) => text.slice(0, index + 1));
  return prefixes.reduce((entry, prefix) => editEntry(entry, prefix), ENTRY);
}

describe.each([
  ['1e3a5f', '#1E3A5F'],
  [' #1E3A5F ', '#1E3A5F'],
  ['#abc', '#AABBCC'],
  ['rgb(30, 58, 95)', '#1E3A5F']
])('%p', (text, hex) => {
  test(`gives ${hex} when pasted`, () => {
    expect(editEntry(ENTRY, text)).toMatchObject({ text, hex, isInvalid: false });
  });

  test(`gives ${hex} when typed`, () => {
    expect(typeCharacters(text)).toMatchObject({ text, hex, isInvalid: false });
  });
});

test.each(['#1e', '#1e3a5', 'rgb(30, 5'])('typing %p keeps the color without an error', (text) => {
  expect(typeCharacters(text)).toMatchObject({ hex: SAGE, isInvalid: false });
});

test.each(['navy', '#1e3x', 'rgb(300, 0, 0)'])(
  'typing %p keeps the color and is invalid',
  (text) => {
    expect(typeCharacters(text)).toMatchObject({ hex: SAGE, isInvalid: true });
  }
);

test('submitting incomplete text makes it invalid', () => {
  expect(submitEntry(typeCharacters('#1e3a5'))).toMatchObject({ hex: SAGE, isInvalid: true });
});

test('submitting valid text replaces it with the stored form', () => {
  expect(submitEntry(typeCharacters('abc')).text).toBe('#AABBCC');
});
