import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionContext } from './useIsMotionReduced';

/** Renders `children` only when the setting is known, so that their first frame respects it. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [isMotionReduced, setIsMotionReduced] = useState<boolean | null>(null);

  useEffect(() => {
    // If the setting is unreadable, no motion is the safe default.
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, () =>
      setIsMotionReduced(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  if (isMotionReduced === null) return null;
  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}
