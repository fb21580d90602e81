import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that keeps a tab's content clear of the tab bar and its Capture button. */
export function useTabBarInset(): number {
  return useTabBarOffset() + sizes.tabBar + sizes.tabBarRise + spacing.md;
}
