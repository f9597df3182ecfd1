import { SPACING } from '../constants/theme';
import { usePagePadding } from './usePagePadding';
import { usePane } from './useWindowLayout';

export const COLUMN_GAP = SPACING.lg;
const MIN_COLUMN_WIDTH = 300;

/** Returns `{ isWide, columnWidth }`. A wide page has two columns, and any other has one. */
export function usePageColumns() {
  const { paddingLeft, paddingRight } = usePagePadding();
  const contentWidth = usePane().width - paddingLeft - paddingRight;
  const halfWidth = (contentWidth - COLUMN_GAP) / 2;
  const isWide = halfWidth >= MIN_COLUMN_WIDTH;
  return { isWide, columnWidth: isWide ? halfWidth : contentWidth };
}
