import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/infrastructure/theme/useLayout';

const SCAN_BUTTON_CLEARANCE = 32;

/** Returns the padding that keeps scroll content clear of the scan button or the home indicator. */
export function useContentBottomPadding(): number {
  const { isTablet, screenMargin } = useLayout();
  const insets = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;

  return isTabScreen && !isTablet ? SCAN_BUTTON_CLEARANCE : insets.bottom + screenMargin;
}
