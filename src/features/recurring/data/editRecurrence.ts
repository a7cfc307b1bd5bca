import { getLocalCalendarDate } from '@/core/calendarDate';
import type { MinorUnits } from '@/core/money';
import { type RecurringEntry, recurringEntrySchema } from '@/core/records/recurringEntry';
import { stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';

import { addDueOccurrences } from './addDueOccurrences';
import { changeTemplateAmount } from '../domain/template';

/** Adds the due occurrences first, so that the edit applies to future ones only. */
async function editEntry(
  services: AppServices,
  entryId: string,
  getChanges: (entry: RecurringEntry) => Partial<RecurringEntry>,
): Promise<void> {
  const { database, clock } = services;
  await addDueOccurrences(services);
  await database.saveChanges(() => {
    const entry = database.recurringEntries.getRecord(entryId);
    if (!entry) throw new RangeError(`entryId ${entryId} has no recurring entry`);

    const editedEntry = stampUserEdit({ ...entry, ...getChanges(entry) }, clock.getTimestamp());
    return { recurringEntries: [recurringEntrySchema.parse(editedEntry)] };
  });
}

export function changeRecurringAmount(
  services: AppServices,
  entryId: string,
  grossAmount: MinorUnits,
): Promise<void> {
  return editEntry(services, entryId, ({ template, editCount }) => ({
    template: changeTemplateAmount(template, grossAmount),
    editCount: editCount + 1,
  }));
}

/** The receipts up to today remain. */
export function endRecurrence(services: AppServices, entryId: string): Promise<void> {
  const endDate = getLocalCalendarDate(services.clock.getTimestamp());
  return editEntry(services, entryId, () => ({ endDate }));
}
