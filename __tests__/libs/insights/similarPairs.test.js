import { findSimilarPairs } from '../../../libs/insights/similarPairs';

const RED_WHITE_GREEN = ['#C8553D', '#FFFFFF', '#6A8D3B'];

test('finds a red and a green similar under deuteranopia', () => {
  expect(findSimilarPairs(RED_WHITE_GREEN, 'deuteranopia')).toMatchObject([
    { firstIndex: 0, secondIndex: 2 }
  ]);
});

test('finds the same red and green distinct under tritanopia', () => {
  expect(findSimilarPairs(RED_WHITE_GREEN, 'tritanopia')).toEqual([]);
});
