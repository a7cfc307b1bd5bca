import { useEffect, useRef, useState } from 'react';

import { DURATIONS, STANDARD_EASING } from '@/infrastructure/theme/motion';
import { useIsMotionReduced } from '@/infrastructure/theme/useIsMotionReduced';

/** Counts from the displayed value to `targetValue` whenever `targetValue` changes. */
export function useAnimatedInteger(targetValue: number): number {
  const isMotionReduced = useIsMotionReduced();
  const [displayedValue, setDisplayedValue] = useState(targetValue);
  const displayedValueRef = useRef(targetValue);

  useEffect(() => {
    const startValue = displayedValueRef.current;
    if (isMotionReduced || startValue === targetValue) return;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(renderFrame);

    function renderFrame(): void {
      const progress = (performance.now() - startTime) / DURATIONS.amount;
      const easedProgress = progress < 1 ? STANDARD_EASING(progress) : 1;
      displayedValueRef.current = Math.round(
        startValue + (targetValue - startValue) * easedProgress,
      );
      setDisplayedValue(displayedValueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    }

    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, targetValue]);

  return isMotionReduced ? targetValue : displayedValue;
}
