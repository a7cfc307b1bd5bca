import sortBy from 'lodash/sortBy';

import type { CalendarDate } from '@/core/calendarDate';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { createTemplate } from '@/features/recurring/domain/template';
import type { AppServices } from '@/infrastructure/services/appServices';

import { createFiledReceipt, createRecurringEntry } from './records';

/** Returns a monthly income of 780.00 EUR. */
export function createRentEntry(folder: Folder, startDate: CalendarDate): RecurringEntry {
  const receipt = createFiledReceipt(folder, {
    merchant: 'Rent',
    direction: 'income',
    grossAmount: 78000,
    category: 'rent',
  });
  return createRecurringEntry({ template: createTemplate(receipt), startDate });
}

/** Returns the generated receipts that are not deleted, in date order. */
export function listOccurrences({ database }: AppServices): Receipt[] {
  const receipts = database.receipts.getRecords().filter(isActiveRecord);
  return sortBy(
    receipts.filter((receipt) => receipt.source === 'recurring'),
    'date',
  );
}

export function listGeneratedDates(services: AppServices): (CalendarDate | null)[] {
  return listOccurrences(services).map((receipt) => receipt.date);
}
