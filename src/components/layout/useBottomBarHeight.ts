import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const BOTTOM_BAR_CONTENT_HEIGHT = 61;

/** The upper part of the iOS home indicator's inset is empty. Android's may hold buttons. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 9;

export function useBottomBarHeight(): number {
  return BOTTOM_BAR_CONTENT_HEIGHT + Math.max(useSafeAreaInsets().bottom - INSET_OVERLAP, 0);
}
