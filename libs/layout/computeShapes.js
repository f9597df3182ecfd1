import { packCircles } from './packCircles';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// As fractions of the shorter side of the canvas, and of a circle's diameter.
const CIRCLE_MARGIN = 0.035;
const CIRCLE_GAP = 0.04;
const CIRCLE_LABEL_SIZE = { width: 0.8, height: 0.58 };

/**
 * Divides one axis into `count` segments. The labeled parts are equal and lie between the insets;
 * the first and last segments also extend under the insets, to the edges.
 */
function divideAxis(length, startInset, endInset, count) {
  const getBoundary = (index) =>
    Math.round(startInset + ((length - startInset - endInset) * index) / count);
  return Array.from({ length: count }, (_, index) => {
    const labelStart = getBoundary(index);
    const labelEnd = getBoundary(index + 1);
    const start = index === 0 ? 0 : labelStart;
    const end = index === count - 1 ? length : labelEnd;
    return { start, size: end - start, labelStart, labelSize: labelEnd - labelStart };
  });
}

/** An incomplete last row stretches to the full width. */
function computeRectangles({ colorCount, width, height, insets }, columnCount) {
  const rows = divideAxis(height, insets.top, insets.bottom, Math.ceil(colorCount / columnCount));
  return rows.flatMap((row, rowIndex) => {
    const cellCount = Math.min(columnCount, colorCount - rowIndex * columnCount);
    return divideAxis(width, insets.left, insets.right, cellCount).map((column) => ({
      type: 'rect',
      x: column.start,
      y: row.start,
      width: column.size,
      height: row.size,
      labelBox: {
        x: column.labelStart,
        y: row.labelStart,
        width: column.labelSize,
        height: row.labelSize
      }
    }));
  });
}

function createCenteredBox(center, width, height) {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function computeCircles({ colorCount, width, height, insets }) {
  const margin = Math.min(width, height) * CIRCLE_MARGIN;
  const packing = packCircles(
    colorCount,
    width - insets.left - insets.right - 2 * margin,
    height - insets.top - insets.bottom - 2 * margin
  );
  const diameter = packing.diameter * (1 - CIRCLE_GAP);
  return packing.centers.map(({ x, y }) => {
    const center = { x: insets.left + margin + x, y: insets.top + margin + y };
    return {
      type: 'circle',
      ...createCenteredBox(center, diameter, diameter),
      labelBox: createCenteredBox(
        center,
        diameter * CIRCLE_LABEL_SIZE.width,
        diameter * CIRCLE_LABEL_SIZE.height
      )
    };
  });
}

/**
 * Returns one `{ type, x, y, width, height, labelBox }` per color. `type` is 'rect' or 'circle',
 * the coordinates are the bounding box, and `labelBox` is the part that `insets` leave for text.
 */
export function computeShapes({ layout, colorCount, width, height, insets = NO_INSETS }) {
  const canvas = { colorCount, width, height, insets };
  switch (layout) {
    case 'stripes':
      return computeRectangles(canvas, 1);
    case 'grid':
      return computeRectangles(canvas, width > height ? Math.max(2, Math.ceil(colorCount / 2)) : 2);
    case 'circles':
      return computeCircles(canvas);
    case 'bars':
      return computeRectangles(canvas, colorCount);
    default:
      throw new RangeError(`layout must be stripes, grid, circles or bars, received "${layout}"`);
  }
}
