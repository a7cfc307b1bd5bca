import { useEffect, useRef } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

/** Announces each change of ownership, including approvals and refunds outside the app. */
export function useOwnershipToast(): void {
  const { translate } = useLocalizer();
  const { showSuccess, showInfo } = useToast();
  const isProOwned = useDeviceSetting('proOwned');
  const previousOwnershipRef = useRef(isProOwned);

  useEffect(() => {
    if (isProOwned === previousOwnershipRef.current) return;
    previousOwnershipRef.current = isProOwned;
    if (isProOwned) showSuccess(translate('pro.unlocked'));
    else showInfo(translate('pro.locked'));
  }, [isProOwned, showInfo, showSuccess, translate]);
}
