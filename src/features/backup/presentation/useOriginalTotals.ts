import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { measureOriginals, type OriginalTotals } from '../data/measureOriginals';
import { listReceiptsWithNewFile } from '../domain/listReceiptsWithNewFile';

/**
 * Measures the originals added after `startTimestamp`, or all for null, while the screen has focus.
 * Returns null while the totals are unknown.
 */
export function useOriginalTotals(startTimestamp: number | null): OriginalTotals | null {
  const services = useServices();
  const receipts = useRecords(services.database.receipts);
  const [totals, setTotals] = useState<OriginalTotals | null>(null);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const newReceipts = listReceiptsWithNewFile(receipts, startTimestamp);
      measureOriginals(services, newReceipts, controller.signal).then(setTotals, () => {
        if (!controller.signal.aborted) setTotals(null);
      });
      return () => controller.abort();
    }, [services, receipts, startTimestamp]),
  );
  return totals;
}
