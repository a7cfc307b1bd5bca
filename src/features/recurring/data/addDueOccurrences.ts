import { type CalendarDate, getLocalCalendarDate } from '@/core/calendarDate';
import type { Receipt } from '@/core/records/receipt';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { isActiveRecord, stampAutomaticChange } from '@/core/records/syncedRecord';
import { returnToInboxIfOrphaned } from '@/features/receipts/data/orphanedReceipts';
import { findFiledPayment } from '@/features/receipts/domain/paymentMatches';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { Database } from '@/infrastructure/storage/openDatabase';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { correctStaleOccurrence, createOccurrence, getOccurrenceId } from '../domain/occurrences';
import { isAfterEndDate, listOccurrenceDates } from '../domain/schedule';

/** An occurrence does not count if its folder is deleted or its payment may already be filed. */
function moveToInboxIfUncertain(database: Database, occurrence: Receipt): Receipt {
  const receipt: Receipt = findFiledPayment(occurrence, database.receipts.getRecords())
    ? { ...occurrence, status: 'inbox', folderId: null }
    : returnToInboxIfOrphaned(database, occurrence);
  return receipt.status === occurrence.status ? occurrence : stampAutomaticChange(receipt);
}

/** Returns the receipt to store for the occurrence on `date`, or null if nothing changes. */
function planOccurrence(
  database: Database,
  entry: RecurringEntry,
  date: CalendarDate,
): Receipt | null {
  const id = getOccurrenceId(entry, date);
  // An unreadable partition may hold the receipt or its tombstone.
  if (!database.receipts.isRecordReadable(id)) return null;

  const storedReceipt = database.receipts.getRecord(id);
  if (!storedReceipt && isAfterEndDate(entry, date)) return null;

  const receipt = storedReceipt
    ? correctStaleOccurrence(entry, date, storedReceipt)
    : createOccurrence(entry, date);
  return receipt && moveToInboxIfUncertain(database, receipt);
}

/** Stores every occurrence up to today that has no record yet. Resolves with the added receipts. */
export async function addDueOccurrences({ database, clock }: AppServices): Promise<Receipt[]> {
  if (database.recurringEntries.getRecords().length === 0) return [];

  return saveChangesWithResult(database, () => {
    const today = getLocalCalendarDate(clock.getTimestamp());
    const entries = database.recurringEntries.getRecords().filter(isActiveRecord);
    const receipts = entries.flatMap((entry) =>
      listOccurrenceDates(entry, today).flatMap(
        (date) => planOccurrence(database, entry, date) ?? [],
      ),
    );
    return {
      changes: { receipts },
      result: receipts.filter(({ id }) => database.receipts.getRecord(id) === null),
    };
  });
}
