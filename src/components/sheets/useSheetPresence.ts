import { useEffect, useState } from 'react';

import { DURATIONS } from '@/infrastructure/theme/motion';
import { useIsMotionReduced } from '@/infrastructure/theme/useIsMotionReduced';

interface SheetPresence<TProps> {
  /** The props of the last visible render, or null when the exit animation has ended. */
  displayedProps: TProps | null;
  /** Increases each time the sheet opens. */
  openCount: number;
}

/** Retains a closing sheet's props, so that its owner can clear the data behind them at once. */
export function useSheetPresence<TProps extends { isVisible: boolean }>(
  props: TProps,
): SheetPresence<TProps> {
  const { isVisible } = props;
  const isMotionReduced = useIsMotionReduced();
  const [displayedProps, setDisplayedProps] = useState<TProps | null>(null);
  const [wasVisible, setWasVisible] = useState(false);
  const [openCount, setOpenCount] = useState(0);

  if (isVisible && displayedProps !== props) setDisplayedProps(props);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setOpenCount(openCount + 1);
    else if (isMotionReduced) setDisplayedProps(null);
  }

  const isClosing = !isVisible && displayedProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timeoutId = setTimeout(() => setDisplayedProps(null), DURATIONS.sheet);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  return { displayedProps, openCount };
}
