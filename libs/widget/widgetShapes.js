import { WIDGET_FOOTER, WIDGET_SIZES } from '../../constants/widget';
import { computeShapes } from '../layout/computeShapes';

const LABEL_FONT_SIZE = 13;
const LABEL_MARGIN = 16;
const GRID_LABEL_CENTER_Y = 19;
// A monospaced font advances 0.6 em per character.
const LABEL_WIDTH_IN_EM = '#RRGGBB'.length * 0.6;
const FOOTER_HEIGHT = WIDGET_FOOTER.controlHeight + WIDGET_FOOTER.margin;

/** Returns the center, font size and clockwise rotation in degrees of a hex label. */
function computeLabel(layout, { x, y, width, height }) {
  const label = { x: x + width / 2, y: y + height / 2, fontSize: LABEL_FONT_SIZE, rotation: 0 };
  const centerOffset = LABEL_MARGIN + (LABEL_WIDTH_IN_EM * LABEL_FONT_SIZE) / 2;
  switch (layout) {
    case 'stripes':
      return { ...label, x: x + centerOffset };
    case 'grid':
      return { ...label, x: x + centerOffset, y: y + GRID_LABEL_CENTER_Y };
    case 'bars':
      return { ...label, y: y + centerOffset, rotation: -90 };
    default:
      return { ...label, fontSize: Math.min(LABEL_FONT_SIZE, width / LABEL_WIDTH_IN_EM) };
  }
}

function roundValues(numbersByKey) {
  return Object.fromEntries(
    Object.entries(numbersByKey).map(([key, value]) => [key, Math.round(value * 10) / 10])
  );
}

/** Returns one `{ type, x, y, width, height, label }` per color. Only the large size has labels. */
export function computeWidgetShapes({ size, layout, colorCount }) {
  const hasLabels = size === 'large';
  const mustClearFooter = layout === 'circles' || (layout === 'stripes' && hasLabels);
  const insets = { top: 0, right: 0, bottom: mustClearFooter ? FOOTER_HEIGHT : 0, left: 0 };

  return computeShapes({ layout, colorCount, insets, ...WIDGET_SIZES[size] }).map(
    ({ type, x, y, width, height, labelBox }) => ({
      type,
      ...roundValues({ x, y, width, height }),
      label: hasLabels ? roundValues(computeLabel(layout, labelBox)) : null
    })
  );
}
