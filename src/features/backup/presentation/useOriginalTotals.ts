import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Receipt } from '@/core/records/receipt';
import { useServices } from '@/infrastructure/services/useServices';

import { measureOriginals, type OriginalTotals } from '../data/creation/measureOriginals';

/** Measures the files of `receipts` while the screen has focus. Returns null while unknown. */
export function useOriginalTotals(receipts: readonly Receipt[] | null): OriginalTotals | null {
  const services = useServices();
  const [totals, setTotals] = useState<OriginalTotals | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (receipts === null) return;
      const controller = new AbortController();
      measureOriginals(services, receipts, controller.signal).then(setTotals, () => {
        if (!controller.signal.aborted) setTotals(null);
      });
      return () => controller.abort();
    }, [services, receipts]),
  );
  return receipts && totals;
}
