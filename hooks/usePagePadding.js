import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '../constants/theme';

/** Returns the horizontal padding of page content: the page margin inside the safe area. */
export function usePagePadding() {
  const { left, right } = useSafeAreaInsets();
  return useMemo(
    () => ({ paddingLeft: left + PAGE_MARGIN, paddingRight: right + PAGE_MARGIN }),
    [left, right]
  );
}
