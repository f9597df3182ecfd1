import { simulateColorVision, SIMULATIONS } from '../../../libs/color/colorVision';

// A primary selects one matrix column, so each value is that column, gamma-encoded.
test.each([
  ['protanopia', '#FF0000', '#6D5F00'],
  ['deuteranopia', '#FF0000', '#A39000'],
  ['tritanopia', '#0000FF', '#006B96'],
  ['grayscale', '#FF0000', '#7F7F7F']
])('%s turns %s into %s', (simulation, hex, expected) => {
  expect(simulateColorVision(hex, simulation)).toBe(expected);
});

test.each(SIMULATIONS)('%s leaves a gray unchanged', (simulation) => {
  expect(simulateColorVision('#808080', simulation)).toBe('#808080');
});
