import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SPACING } from '@/infrastructure/theme/metrics';
import { DURATIONS } from '@/infrastructure/theme/motion';

import { Column } from '../layout/Column';

/** Shows its placeholders after a delay, so that a fast load does not flicker. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement | null {
  const { translate } = useLocalizer();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), DURATIONS.skeletonDelay);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      aria-busy
      gap={SPACING.cardGap}
    >
      {children}
    </Column>
  );
}
