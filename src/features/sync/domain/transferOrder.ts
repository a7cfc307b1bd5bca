import type { SyncCollection } from '@/core/records/syncDocument';

/**
 * The order in which collections are uploaded and stored. A recurring entry follows its receipts:
 * a device that had the entry alone would generate them again from the current template.
 */
export const TRANSFER_ORDER: readonly SyncCollection[] = [
  'folders',
  'taxSettings',
  'receipts',
  'trips',
  'recurringEntries',
];
