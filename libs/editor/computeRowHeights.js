import { SIZES } from '../../constants/theme';

const MIN_SELECTED_ROW_HEIGHT = 28;
const MIN_COMPRESSED_ROW_HEIGHT = 4;

/**
 * Returns integer row heights that fill `availableHeight`, or exceed it to stay touch targets.
 * While the row at `selectedIndex` is in the picker (-1 for none), the rows take no touches: they
 * all fit, and the selected one keeps room for its readout.
 */
export function computeRowHeights({ rowCount, availableHeight, selectedIndex }) {
  const equalHeight = Math.floor(availableHeight / rowCount);
  if (selectedIndex === -1) return Array(rowCount).fill(Math.max(equalHeight, SIZES.touchTarget));

  const selectedHeight = Math.max(equalHeight, MIN_SELECTED_ROW_HEIGHT);
  const otherHeight = Math.floor((availableHeight - selectedHeight) / (rowCount - 1));
  return Array.from({ length: rowCount }, (_, index) =>
    index === selectedIndex ? selectedHeight : Math.max(otherHeight, MIN_COMPRESSED_ROW_HEIGHT)
  );
}
