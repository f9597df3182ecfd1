import { createUserPalette } from '../../../libs/palette/createPalette';
import { createDraft, TEN_HEXES } from '../../support/drafts';

const createId = () => 'new-id';

test('a curated draft becomes a manual copy outside its pack', () => {
  const draft = createDraft({ id: 'curated-id', kind: 'curated', packId: 'warm' });

  expect(createUserPalette(draft, createId)).toMatchObject({
    id: 'new-id',
    kind: 'manual',
    packId: null
  });
});

test('a user draft keeps its id and kind', () => {
  const draft = createDraft({ id: 'user-id', kind: 'photo' });

  expect(createUserPalette(draft, createId)).toMatchObject({ id: 'user-id', kind: 'photo' });
});

test('a lower-case hex is upper-cased', () => {
  const { colors } = createUserPalette(createDraft({ hexes: ['#1e3a5f', '#ffffff'] }), createId);

  expect(colors.map((color) => color.hex)).toEqual(['#1E3A5F', '#FFFFFF']);
});

test.each([
  ['warm', ['#C97B63', '#E9B44C', '#F7EBD4']],
  ['cool', ['#3E7C93', '#7FB7BE', '#2F6FDE']],
  ['vibrant', ['#E83F8C', '#FF8A3D', '#FFD84D']],
  ['neutral', ['#7A7365', '#DDD2BE', '#F4EFE6']],
  ['dark', ['#0F1A1C', '#23332D', '#46593B']]
])('computes the mood %s', (mood, hexes) => {
  expect(createUserPalette(createDraft({ hexes }), createId).mood).toBe(mood);
});

test.each([
  ['one color', { hexes: ['#000000'] }, /received 1$/],
  ['eleven colors', { hexes: [...TEN_HEXES, '#000000'] }, /received 11$/],
  ['an invalid hex', { hexes: ['#000000', 'red'] }, /received "red"/],
  ['an empty name', { name: ' ' }, /name is invalid/]
])('rejects %s', (_, fields, expectedMessage) => {
  expect(() => createUserPalette(createDraft(fields), createId)).toThrow(expectedMessage);
});
