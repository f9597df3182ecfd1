import { computePaneInsets, computePanes } from '../../../libs/layout/computePanes';

test.each([
  ['a phone', 390, 844, false],
  ['a phone in landscape', 932, 430, false],
  ['a small tablet in portrait', 744, 1133, true],
  ['a tablet in landscape', 1180, 820, true],
  ['half of a tablet', 585, 820, false]
])('%s at %d by %d has isSplit %s', (_, width, height, isSplit) => {
  expect(computePanes({ width, height }, null).isSplit).toBe(isSplit);
});

test('a vertical hinge lies between the panes', () => {
  const hinge = { orientation: 'vertical', x: 540, y: 0, width: 28, height: 720 };

  expect(computePanes({ width: 1108, height: 720 }, hinge)).toMatchObject({
    listPane: { x: 0, width: 540 },
    canvasPane: { x: 568, width: 540 }
  });
});

test('a horizontal hinge puts the canvas above the list', () => {
  const hinge = { orientation: 'horizontal', x: 0, y: 540, width: 720, height: 28 };

  expect(computePanes({ width: 720, height: 1108 }, hinge)).toMatchObject({
    canvasPane: { y: 0, height: 540 },
    listPane: { y: 568, height: 540 }
  });
});

test('a pane has no inset on the side that faces the other pane', () => {
  const { fullPane, canvasPane } = computePanes({ width: 1180, height: 820 }, null);
  const insets = { top: 24, right: 30, bottom: 20, left: 30 };

  expect(computePaneInsets(canvasPane, fullPane, insets)).toEqual({ ...insets, left: 0 });
});
