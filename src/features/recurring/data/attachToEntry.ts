import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord, markDeleted, stampUserEdit } from '@/core/records/syncedRecord';
import { getReceiptText, listTextChanges } from '@/features/receipts/data/receiptTexts';
import type { AppServices } from '@/infrastructure/services/appServices';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { mergeIntoEntry } from '../domain/mergeIntoEntry';

/** `receiptChanged` means that one of the two was deleted, or the entry received a file, meanwhile. */
type AttachToEntryResult = { kind: 'attached' } | { kind: 'receiptChanged' };

/**
 * Gives the file of `importedReceipt` to the fileless receipt with `entryId`, and moves
 * `importedReceipt` to the trash. `importedReceipt` may hold the editor's unsaved values.
 */
export function attachToEntry(
  { database, clock }: AppServices,
  importedReceipt: Receipt,
  entryId: string,
): Promise<AttachToEntryResult> {
  return saveChangesWithResult<AttachToEntryResult>(database, () => {
    const entry = database.receipts.getRecord(entryId);
    const storedImport = database.receipts.getRecord(importedReceipt.id);
    const isEntryAvailable = entry !== null && isActiveRecord(entry) && entry.fileHash === null;
    const isImportAvailable = storedImport !== null && isActiveRecord(storedImport);
    if (!isEntryAvailable || !isImportAvailable) return { result: { kind: 'receiptChanged' } };

    const now = clock.getTimestamp();
    const { ocrText } = getReceiptText(database, importedReceipt.id);
    return {
      changes: {
        receiptTexts: listTextChanges(database, { ...getReceiptText(database, entryId), ocrText }),
        receipts: [
          stampUserEdit(mergeIntoEntry(entry, importedReceipt), now),
          markDeleted(storedImport, now),
        ],
      },
      result: { kind: 'attached' },
    };
  });
}
