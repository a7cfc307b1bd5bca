import { useMemo } from 'react';

import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { mergeTaxSettingRecords, type TaxSettings } from '../domain/taxSettings';

export function useTaxSettings(): TaxSettings {
  const records = useRecords(useServices().database.taxSettings);
  return useMemo(() => mergeTaxSettingRecords(records), [records]);
}
