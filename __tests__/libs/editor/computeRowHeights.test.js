import { computeRowHeights } from '../../../libs/editor/computeRowHeights';

test.each([
  ['share the height equally', 301, -1, [100, 100, 100]],
  ['overflow instead of shrinking below a touch target', 90, -1, [44, 44, 44]],
  ['shrink to fit while one is selected', 90, 1, [30, 30, 30]],
  ['leave the selected row room for its readout', 48, 1, [10, 28, 10]]
])('rows %s', (_, availableHeight, selectedIndex, expected) => {
  expect(computeRowHeights({ rowCount: 3, availableHeight, selectedIndex })).toEqual(expected);
});
