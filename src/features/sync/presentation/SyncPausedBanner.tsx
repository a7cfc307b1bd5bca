import type { ReactElement } from 'react';

import { ScreenNotice } from '@/components/screen/ScreenNotice';

import { PauseBanner } from './status/PauseBanner';
import { useSyncSelector } from './useSyncSelector';

export function SyncPausedBanner(): ReactElement | null {
  const isPaused = useSyncSelector((state) => state.failureCause !== null);
  if (!isPaused) return null;

  return (
    <ScreenNotice>
      <PauseBanner isCompact />
    </ScreenNotice>
  );
}
