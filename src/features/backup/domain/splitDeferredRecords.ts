import partition from 'lodash/partition';

import type { BackupRecords } from './format/backupRecords';

/**
 * Separates the records that a restore stores last. A recurring entry would generate the receipts
 * that are not restored yet, and the jurisdiction ends onboarding. The other tax settings are not
 * deferred, so that no receipt is converted to the wrong base currency in the meantime.
 */
export function splitDeferredRecords({
  recurringEntries,
  taxSettings,
  ...otherRecords
}: BackupRecords): [immediateRecords: BackupRecords, deferredRecords: Partial<BackupRecords>] {
  const [jurisdictions, otherSettings] = partition(taxSettings, ({ id }) => id === 'jurisdiction');
  return [
    { ...otherRecords, taxSettings: otherSettings, recurringEntries: [] },
    { taxSettings: jurisdictions, recurringEntries },
  ];
}
