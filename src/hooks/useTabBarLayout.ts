import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../config/theme';

export interface TabBarLayout {
  /** From the bottom of the screen to the bottom of the tab capsule. */
  bottomOffset: number;
  /** The bottom padding that keeps a tab's content clear of the capsule. */
  contentPadding: number;
}

export function useTabBarLayout(): TabBarLayout {
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(insets.bottom + spacing.xs, spacing.md);
  return { bottomOffset, contentPadding: bottomOffset + sizes.tabBarHeight + spacing.screen };
}
