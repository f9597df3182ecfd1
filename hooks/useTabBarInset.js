import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useBarInsets } from './useBarInsets';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the bottom padding that clears the tab bar or, above the tabs, the home indicator. */
export function useTabBarInset() {
  const insets = useSafeAreaInsets();
  const { contentInsets } = useBarInsets();
  return (useIsTabScreen() ? contentInsets.bottom : insets.bottom) + SPACING.lg;
}
