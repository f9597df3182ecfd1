import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../constants/theme';

// The iOS bottom inset includes a margin above the home indicator; Android's does not.
const BOTTOM_BAR_MARGIN = Platform.select({ android: SPACING.sm, default: -SPACING.sm });

/**
 * Returns the distances of the floating bars from the pane's edges (`topBarOffset` and
 * `bottomBarOffset`), and the `contentInsets` that keep content clear of both bars.
 */
export function useBarInsets() {
  const insets = useSafeAreaInsets();
  return useMemo(() => {
    const topBarOffset = insets.top + SPACING.sm;
    const bottomBarOffset = Math.max(insets.bottom + BOTTOM_BAR_MARGIN, SPACING.md);
    return {
      topBarOffset,
      bottomBarOffset,
      contentInsets: {
        ...insets,
        top: topBarOffset + SIZES.topBar,
        bottom: bottomBarOffset + SIZES.tabBar
      }
    };
  }, [insets]);
}
