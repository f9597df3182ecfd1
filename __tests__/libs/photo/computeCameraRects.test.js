import { computePanes } from '../../../libs/layout/computePanes';
import { computeCameraRects } from '../../../libs/photo/computeCameraRects';

const windowInsets = { top: 24, right: 47, bottom: 21, left: 47 };

function listRects(size, hinge) {
  const { header, viewfinder, controls } = computeCameraRects({
    ...computePanes(size, hinge),
    windowInsets
  });
  return [header, viewfinder, controls];
}

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

test.each([
  [
    { width: 1108, height: 720 },
    { orientation: 'vertical', x: 540, y: 0, width: 28, height: 720 }
  ],
  [
    { width: 720, height: 1108 },
    { orientation: 'horizontal', x: 0, y: 540, width: 720, height: 28 }
  ]
])('nothing crosses the hinge of a %j window', (size, hinge) => {
  expect(listRects(size, hinge).filter((rect) => isOverlapping(rect, hinge))).toEqual([]);
});

test.each([
  { width: 390, height: 844 },
  { width: 844, height: 390 }
])('everything is inside the safe area of a %j window', (size) => {
  for (const { x, y, width, height } of listRects(size, null)) {
    expect(x).toBeGreaterThanOrEqual(windowInsets.left);
    expect(y).toBeGreaterThanOrEqual(windowInsets.top);
    expect(x + width).toBeLessThanOrEqual(size.width - windowInsets.right);
    expect(y + height).toBeLessThanOrEqual(size.height - windowInsets.bottom);
  }
});
