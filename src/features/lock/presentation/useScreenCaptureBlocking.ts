import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

/** The system can take its app switcher snapshot before the cover has rendered. */
export function useScreenCaptureBlocking(): void {
  const { screenCaptureBlocker } = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const isLockEnabled = useDeviceSetting('lockEnabled');
  const reportError = useEffectEvent(() => showError(translate('lock.blockingFailed')));

  useEffect(() => {
    screenCaptureBlocker.setBlockingEnabled(isLockEnabled).catch(() => reportError());
  }, [isLockEnabled, screenCaptureBlocker]);
}
