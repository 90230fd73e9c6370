import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../theme/metrics';

/** The distance from the bottom of the window to the lowest control. */
export function useSafeBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** The padding that keeps content clear of the home bar and, inside a tab, of the floating tab bar. */
export function useBottomInset(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeBottom() + SPACING.md + (isInsideTab ? SIZES.tabBar : 0);
}
