import { getLocalCalendarDate } from '@/core/calendarDate';
import { isActiveRecord, markDeleted, type SyncedRecord } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { getActiveFolder } from './getActiveFolder';

interface FolderContent {
  type: 'receipts' | 'trips' | 'recurringEntries';
  count: number;
}

type DeleteFolderResult = { kind: 'deleted' } | { kind: 'notEmpty'; content: FolderContent };

/** Returns what prevents the deletion of a folder, or null. Deleted records do not count. */
export function findFolderContent(
  { database, clock }: AppServices,
  folderId: string,
): FolderContent | null {
  function isInFolder(record: SyncedRecord & { folderId: string | null }): boolean {
    return record.folderId === folderId && isActiveRecord(record);
  }

  const today = getLocalCalendarDate(clock.getTimestamp());
  const runningEntries = database.recurringEntries
    .getRecords()
    .filter((entry) => isActiveRecord(entry) && entry.template.folderId === folderId)
    .filter(({ endDate }) => endDate === null || endDate > today);
  const contents: FolderContent[] = [
    { type: 'receipts', count: database.receipts.getRecords().filter(isInFolder).length },
    { type: 'trips', count: database.trips.getRecords().filter(isInFolder).length },
    { type: 'recurringEntries', count: runningEntries.length },
  ];
  return contents.find(({ count }) => count > 0) ?? null;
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
