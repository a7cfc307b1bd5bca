import { createDeterministicId } from '@/core/records/createDeterministicId';
import type { RecurrenceInterval, RecurringEntry } from '@/core/records/recurringEntry';
import { stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';

import { isRepeatable } from '../domain/isRepeatable';
import { createTemplate } from '../domain/template';

/**
 * Repeats the stored receipt with `receiptId`, which must satisfy `isRepeatable`. A second call, also
 * on another device, replaces the entry instead of adding one.
 */
export function startRecurrence(
  { database, clock }: AppServices,
  receiptId: string,
  interval: RecurrenceInterval,
): Promise<void> {
  return database.saveChanges(() => {
    const receipt = database.receipts.getRecord(receiptId);
    if (!receipt || !isRepeatable(receipt)) {
      throw new RangeError(`receiptId ${receiptId} has no receipt with a date and a grossAmount`);
    }

    const now = clock.getTimestamp();
    const id = createDeterministicId(`recurring-entry/${receiptId}`);
    const previousEntry = database.recurringEntries.getRecord(id);
    const entry: RecurringEntry = {
      id,
      updatedAt: previousEntry?.updatedAt ?? 0,
      deletedAt: null,
      createdAt: now,
      template: createTemplate(receipt),
      editCount: previousEntry ? previousEntry.editCount + 1 : 0,
      interval,
      startDate: receipt.date,
      endDate: null,
    };
    return {
      recurringEntries: [stampUserEdit(entry, now)],
      receipts: [stampUserEdit({ ...receipt, recurringEntryId: id }, now)],
    };
  });
}
