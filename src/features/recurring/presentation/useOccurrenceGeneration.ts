import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/overlays/useToast';
import type { Receipt } from '@/core/records/receipt';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { startOccurrenceGeneration } from '../data/startOccurrenceGeneration';

/** Adds the due occurrences of recurring entries while the app runs. Call it once. */
export function useOccurrenceGeneration(): void {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showInfo, showError } = useToast();
  const announceReceipts = useEffectEvent((receipts: readonly Receipt[]) =>
    showInfo(translate('recurring.added', { count: receipts.length })),
  );
  const reportError = useEffectEvent(() => showError(translate('recurring.notAdded')));

  useEffect(
    () =>
      startOccurrenceGeneration(services, {
        onAdded: (receipts) => announceReceipts(receipts),
        onError: () => reportError(),
      }),
    [services],
  );
}
