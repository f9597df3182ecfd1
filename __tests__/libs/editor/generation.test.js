import {
  canRegenerate,
  createGeneration,
  setBaseColor,
  setHarmony,
  toggleRowLock
} from '../../../libs/editor/generation';

const LOCKED = toggleRowLock(createGeneration('#FF0000', 'triadic'), 3);

test.each([
  ['the same base color', true, setBaseColor(LOCKED, '#FF0000')],
  ['the same harmony', true, setHarmony(LOCKED, 'triadic')],
  ['another base color', false, setBaseColor(LOCKED, '#0000FF')],
  ['another harmony', false, setHarmony(LOCKED, 'split')]
])('after selecting %s, isLocked is %p', (_, expected, generation) => {
  expect(generation.rows[3].isLocked).toBe(expected);
});

test('nothing can be regenerated when every row but the base is locked', () => {
  const generation = [0, 2, 4].reduce((current, index) => toggleRowLock(current, index), LOCKED);

  expect(canRegenerate(generation)).toBe(false);
});
