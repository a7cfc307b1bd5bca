import { stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { Database } from '@/infrastructure/storage/openDatabase';

import {
  createTaxSettingRecords,
  mergeTaxSettingRecords,
  type TaxSettings,
} from '../domain/taxSettings';

export function getTaxSettings(database: Database): TaxSettings {
  return mergeTaxSettingRecords(database.taxSettings.getRecords());
}

export function updateTaxSettings(
  { database, clock }: AppServices,
  changes: Partial<TaxSettings>,
): Promise<void> {
  return database.saveChanges(() => ({
    taxSettings: createTaxSettingRecords(changes).map((record) => {
      const updatedAt = database.taxSettings.getRecord(record.id)?.updatedAt ?? 0;
      return stampUserEdit({ ...record, updatedAt }, clock.getTimestamp());
    }),
  }));
}
