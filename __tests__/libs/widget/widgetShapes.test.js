import { LAYOUTS } from '../../../constants/palette';
import { WIDGET_FOOTER, WIDGET_SIZES } from '../../../constants/widget';
import { computeWidgetShapes } from '../../../libs/widget/widgetShapes';

const COLOR_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10];

function listShapes(size, layout) {
  return COLOR_COUNTS.flatMap((colorCount) => computeWidgetShapes({ size, layout, colorCount }));
}

function getFooterTop(size) {
  return WIDGET_SIZES[size].height - WIDGET_FOOTER.margin - WIDGET_FOOTER.controlHeight;
}

function getLabelBounds({ x, y, fontSize, rotation }) {
  const textSize = [7 * 0.6 * fontSize, fontSize];
  const [width, height] = rotation === 0 ? textSize : textSize.reverse();
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

test('two bars divide a medium widget in half', () => {
  expect(computeWidgetShapes({ size: 'medium', layout: 'bars', colorCount: 2 })).toEqual([
    { type: 'rect', x: 0, y: 0, width: 169, height: 158, label: null },
    { type: 'rect', x: 169, y: 0, width: 169, height: 158, label: null }
  ]);
});

test.each(LAYOUTS)('every label of the large %s widget lies inside its shape', (layout) => {
  const overflowingShapes = listShapes('large', layout).filter(({ x, y, width, height, label }) => {
    const { left, right, top, bottom } = getLabelBounds(label);
    return left < x || right > x + width || top < y || bottom > y + height;
  });
  expect(overflowingShapes).toEqual([]);
});

test.each(LAYOUTS)('the footer covers no label of the large %s widget', (layout) => {
  const bottoms = listShapes('large', layout).map(({ label }) => getLabelBounds(label).bottom);
  expect(Math.max(...bottoms)).toBeLessThanOrEqual(getFooterTop('large'));
});

test.each(Object.keys(WIDGET_SIZES))('the footer covers no circle of the %s widget', (size) => {
  const bottoms = listShapes(size, 'circles').map(({ y, height }) => y + height);
  expect(Math.max(...bottoms)).toBeLessThanOrEqual(getFooterTop(size));
});
