import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDate } from '@/core/calendarDate';
import { createDeterministicId } from '@/core/records/createDeterministicId';
import { createBlankReceipt, type Receipt } from '@/core/records/receipt';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { isActiveRecord, USER_EDIT_INCREMENT_MS } from '@/core/records/syncedRecord';
import { createTombstone } from '@/features/receipts/domain/trash';

import { isAfterEndDate } from './schedule';

/** Depends on the month only, so that a changed interval or day cannot add a second receipt. */
export function getOccurrenceId(entry: RecurringEntry, date: CalendarDate): string {
  return createDeterministicId(`occurrence/${entry.id}/${date.slice(0, 'YYYY-MM'.length)}`);
}

/** A newer template outranks an older one, and any edit by the user outranks both. */
function getInitialUpdatedAt(editCount: number): number {
  return editCount * USER_EDIT_INCREMENT_MS;
}

/** Returns the same record on every device, whatever its clock and time zone. */
export function createOccurrence(entry: RecurringEntry, date: CalendarDate): Receipt {
  const { template } = entry;
  return {
    ...createBlankReceipt({
      id: getOccurrenceId(entry, date),
      createdAt: Math.max(entry.createdAt, Date.parse(date)),
      source: 'recurring',
      currency: template.currency,
    }),
    ...template,
    updatedAt: getInitialUpdatedAt(entry.editCount),
    recurringEntryId: entry.id,
    date,
    isDirectionConfirmed: true,
    status: template.folderId === null ? 'inbox' : 'filed',
    suggestedArea: template.area,
  };
}

/**
 * A device generates receipts from its own version of `entry` until it syncs. Returns the
 * replacement for an unedited `receipt` that fell due after the entry was ended or changed
 * elsewhere, or null if it stays.
 */
export function correctStaleOccurrence(
  entry: RecurringEntry,
  date: CalendarDate,
  receipt: Receipt,
): Receipt | null {
  const isEdited = receipt.updatedAt >= getInitialUpdatedAt(entry.editCount + 1);
  if (isEdited || !isActiveRecord(receipt)) return null;

  if (isAfterEndDate(entry, date)) {
    return createTombstone({ ...receipt, deletedAt: receipt.createdAt });
  }
  const hasOldTemplate = receipt.updatedAt < getInitialUpdatedAt(entry.editCount);
  // The added day covers the unknown time zone of the change.
  const isDueAfterChange = Date.parse(date) > entry.updatedAt + millisecondsInDay;
  return hasOldTemplate && isDueAfterChange ? createOccurrence(entry, date) : null;
}
