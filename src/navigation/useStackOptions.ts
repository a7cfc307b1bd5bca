import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useIsMotionReduced } from '@/infrastructure/theme/useIsMotionReduced';

export function useStackOptions(
  animation: NativeStackNavigationOptions['animation'],
): NativeStackNavigationOptions {
  const isMotionReduced = useIsMotionReduced();
  return { headerShown: false, animation: isMotionReduced ? 'none' : animation };
}
