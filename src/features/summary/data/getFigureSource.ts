import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { Database } from '@/infrastructure/storage/openDatabase';

import type { FigureSource } from '../domain/figureSource';

export function getFigureSource(database: Database): FigureSource {
  return {
    receipts: database.receipts.getRecords(),
    trips: database.trips.getRecords(),
    folders: database.folders.getRecords(),
    taxSettings: getTaxSettings(database),
  };
}
