import { SPACING } from '../../constants/theme';
import { computePaneInsets } from '../layout/computePanes';

const MARGIN = SPACING.sm;
const HEADER_HEIGHT = 72;
const BAR_SIZE = 112;

function getSafeRect(pane, { fullPane, windowInsets }) {
  const { top, right, bottom, left } = computePaneInsets(pane, fullPane, windowInsets);
  return {
    x: pane.x + left + MARGIN,
    y: pane.y + top + MARGIN,
    width: pane.width - left - right - 2 * MARGIN,
    height: pane.height - top - bottom - 2 * MARGIN
  };
}

function splitIntoRows(rect) {
  const { y, height } = rect;
  return {
    hasSideBars: false,
    header: { ...rect, height: HEADER_HEIGHT },
    viewfinder: { ...rect, y: y + HEADER_HEIGHT, height: height - HEADER_HEIGHT - BAR_SIZE },
    controls: { ...rect, y: y + height - BAR_SIZE, height: BAR_SIZE }
  };
}

function splitIntoColumns(rect) {
  const { x, width } = rect;
  return {
    hasSideBars: true,
    header: { ...rect, width: BAR_SIZE },
    viewfinder: { ...rect, x: x + BAR_SIZE, width: width - 2 * BAR_SIZE },
    controls: { ...rect, x: x + width - BAR_SIZE, width: BAR_SIZE }
  };
}

/**
 * Returns the `header`, `viewfinder` and `controls` rectangles of the camera page for the result of
 * useWindowLayout. With a hinge, the viewfinder has one side and the buttons have the other.
 */
export function computeCameraRects(windowLayout) {
  const { hasHinge, fullPane, listPane, canvasPane } = windowLayout;
  if (hasHinge) {
    const rows = splitIntoRows(getSafeRect(listPane, windowLayout));
    return {
      ...rows,
      controls: rows.viewfinder,
      viewfinder: getSafeRect(canvasPane, windowLayout)
    };
  }
  const rect = getSafeRect(fullPane, windowLayout);
  return fullPane.width > fullPane.height ? splitIntoColumns(rect) : splitIntoRows(rect);
}
