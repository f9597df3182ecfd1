import { clamp } from '../math';

// The minimum height keeps a phone in landscape on one pane.
const MIN_SPLIT_SIZE = { width: 700, height: 560 };
const LIST_PANE = { widthFraction: 0.36, minWidth: 360, maxWidth: 440 };

function splitSideBySide({ width, height }, listWidth, gap) {
  return {
    listPane: { x: 0, y: 0, width: listWidth, height },
    canvasPane: { x: listWidth + gap, y: 0, width: width - listWidth - gap, height }
  };
}

function splitAtHinge(size, hinge) {
  if (hinge.orientation === 'vertical') return splitSideBySide(size, hinge.x, hinge.width);
  const listTop = hinge.y + hinge.height;
  return {
    listPane: { x: 0, y: listTop, width: size.width, height: size.height - listTop },
    canvasPane: { x: 0, y: 0, width: size.width, height: hinge.y }
  };
}

function splitWindow(size, hinge) {
  if (hinge) return splitAtHinge(size, hinge);
  if (size.width < MIN_SPLIT_SIZE.width || size.height < MIN_SPLIT_SIZE.height) return null;
  const listWidth = Math.round(size.width * LIST_PANE.widthFraction);
  return splitSideBySide(size, clamp(listWidth, LIST_PANE.minWidth, LIST_PANE.maxWidth), 0);
}

/** Without a split, `listPane` and `canvasPane` both equal `fullPane`. `hinge` may be null. */
export function computePanes({ width, height }, hinge) {
  const fullPane = { x: 0, y: 0, width, height };
  const panes = splitWindow(fullPane, hinge);
  return {
    isSplit: panes !== null,
    hasHinge: hinge !== null,
    fullPane,
    listPane: panes?.listPane ?? fullPane,
    canvasPane: panes?.canvasPane ?? fullPane
  };
}

/** Returns the part of the window's safe-area `insets` that overlaps `pane`. */
export function computePaneInsets(pane, fullPane, insets) {
  return {
    top: Math.max(insets.top - pane.y, 0),
    left: Math.max(insets.left - pane.x, 0),
    right: Math.max(insets.right - (fullPane.width - pane.x - pane.width), 0),
    bottom: Math.max(insets.bottom - (fullPane.height - pane.y - pane.height), 0)
  };
}
