import { useMemo } from 'react';

import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import type { FigureSource } from '../domain/figureSource';

export function useFigureSource(): FigureSource {
  const { database } = useServices();
  const receipts = useRecords(database.receipts);
  const trips = useRecords(database.trips);
  const folders = useRecords(database.folders);
  const taxSettings = useTaxSettings();

  return useMemo(
    () => ({ receipts, trips, folders, taxSettings }),
    [receipts, trips, folders, taxSettings],
  );
}
