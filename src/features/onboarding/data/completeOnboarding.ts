import { createDefaultFolders } from '@/features/folders/domain/defaultFolders';
import { createTaxSettingRecords, isOnboarded } from '@/features/settings/domain/taxSettings';
import type { Translate } from '@/infrastructure/localization/createLocalizer';
import type { AppServices } from '@/infrastructure/services/appServices';

import { createInitialTaxSettings, type TaxSetup } from '../domain/taxSetup';

function isEdited(record: { updatedAt: number } | null): boolean {
  return record !== null && record.updatedAt > 0;
}

/**
 * Stores the default folders and the tax settings. Edited records, which sync or an interrupted
 * restore may have stored already, are kept.
 */
export function completeOnboarding(
  { database, clock }: AppServices,
  taxSetup: TaxSetup,
  translate: Translate,
): Promise<void> {
  const currentYear = new Date(clock.getTimestamp()).getFullYear();
  const folders = createDefaultFolders(taxSetup.jurisdiction, translate);
  const taxSettings = createTaxSettingRecords(createInitialTaxSettings(taxSetup, currentYear));

  return database.saveChanges(() => {
    // Replacing a downloaded value at the same `updatedAt` would never be uploaded.
    if (isOnboarded(database.taxSettings.getRecords())) return {};
    return {
      folders: folders.filter(({ id }) => !isEdited(database.folders.getRecord(id))),
      taxSettings: taxSettings.filter(({ id }) => !isEdited(database.taxSettings.getRecord(id))),
    };
  });
}
