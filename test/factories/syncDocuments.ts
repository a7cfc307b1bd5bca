import type { Receipt } from '@/core/records/receipt';
import type { ReceiptText } from '@/core/records/receiptText';
import { SYNC_FORMAT_VERSION, type SyncDocument } from '@/core/records/syncDocument';

import {
  createFolder,
  createReceipt,
  createReceiptText,
  createRecurringEntry,
  createTrip,
} from './records';

export function createReceiptDocument(
  overrides: Partial<Receipt & ReceiptText> = {},
): Extract<SyncDocument, { collection: 'receipts' }> {
  return {
    formatVersion: SYNC_FORMAT_VERSION,
    collection: 'receipts',
    record: { ...createReceiptText(), ...createReceipt(), ...overrides },
  };
}

export function createDocumentPerCollection(): SyncDocument[] {
  const formatVersion = SYNC_FORMAT_VERSION;
  return [
    { formatVersion, collection: 'folders', record: createFolder() },
    {
      formatVersion,
      collection: 'taxSettings',
      record: { id: 'baseCurrency', updatedAt: 0, deletedAt: null, value: 'EUR' },
    },
    { formatVersion, collection: 'recurringEntries', record: createRecurringEntry() },
    createReceiptDocument({
      ocrText: 'Аптека №7\n"Straße" 23,80 €',
      vatLines: [{ vatRate: '19', grossAmount: 2380, vatAmount: 380 }],
    }),
    { formatVersion, collection: 'trips', record: createTrip() },
  ];
}
