import { getLocalCalendarDate } from '@/core/calendarDate';
import { isActiveRecord, markDeleted, type SyncedRecord } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { getActiveFolder } from './getActiveFolder';

export type FolderContent = 'receipts' | 'trips' | 'recurringEntries';

type DeleteFolderResult = { kind: 'deleted' } | { kind: 'notEmpty'; content: FolderContent };

/** Returns what prevents the deletion of a folder, or null. Deleted records do not count. */
export function findFolderContent(
  { database, clock }: AppServices,
  folderId: string,
): FolderContent | null {
  function isInFolder(record: SyncedRecord & { folderId: string | null }): boolean {
    return record.folderId === folderId && isActiveRecord(record);
  }

  if (database.receipts.getRecords().some(isInFolder)) return 'receipts';
  if (database.trips.getRecords().some(isInFolder)) return 'trips';

  const today = getLocalCalendarDate(clock.getTimestamp());
  const hasRunningEntry = database.recurringEntries
    .getRecords()
    .filter((entry) => isActiveRecord(entry) && entry.template.folderId === folderId)
    .some(({ endDate }) => endDate === null || endDate > today);
  return hasRunningEntry ? 'recurringEntries' : null;
}

export function deleteFolder(services: AppServices, folderId: string): Promise<DeleteFolderResult> {
  const { database, clock } = services;
  return saveChangesWithResult<DeleteFolderResult>(database, () => {
    const content = findFolderContent(services, folderId);
    if (content) return { result: { kind: 'notEmpty', content } };

    const folder = getActiveFolder(database, folderId);
    const folders = folder ? [markDeleted(folder, clock.getTimestamp())] : [];
    return { changes: { folders }, result: { kind: 'deleted' } };
  });
}
