import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const MIN_FOOTER_PADDING = 12;

/** Returns the padding below buttons at the bottom edge. The iOS inset includes a margin. */
export function useFooterPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android'
    ? bottom + MIN_FOOTER_PADDING
    : Math.max(bottom, MIN_FOOTER_PADDING);
}
