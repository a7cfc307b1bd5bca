import { useMemo } from 'react';

import { useLastFocusedValue } from '@/components/screen/useLastFocusedValue';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import type { FigureSource } from '../domain/figureSource';

/** A hidden screen keeps its last source, and recalculates once when it is focused again. */
export function useFigureSource(): FigureSource {
  const { database } = useServices();
  const receipts = useRecords(database.receipts);
  const trips = useRecords(database.trips);
  const folders = useRecords(database.folders);
  const taxSettings = useTaxSettings();
  const source = useMemo(
    () => ({ receipts, trips, folders, taxSettings }),
    [receipts, trips, folders, taxSettings],
  );

  return useLastFocusedValue(source);
}
