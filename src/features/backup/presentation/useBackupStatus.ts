import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { type CalendarDate, convertToLocalDate, getLocalCalendarDate } from '@/core/calendarDate';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useSyncSelector } from '@/features/sync/presentation/useSyncSelector';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useToday } from '@/infrastructure/services/useToday';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { useOriginalTotals } from './useOriginalTotals';
import { listReceiptsWithNewFile } from '../domain/listReceiptsWithNewFile';

interface BackupStatus {
  lastBackupAt: number | null;
  lastBackupText: string;
  /** Counts the originals that are in no backup and on no NAS. Null if there is none. */
  deviceOnlyText: string | null;
}

function formatLastBackup(
  lastBackupAt: number | null,
  today: CalendarDate,
  { translate, formatDate }: Localizer,
): string {
  if (lastBackupAt === null) return translate('backup.status.never');

  const dayCount = differenceInCalendarDays(convertToLocalDate(today), lastBackupAt);
  if (dayCount === 0) return translate('backup.status.today');
  if (dayCount === 1) return translate('backup.status.yesterday');
  return translate('backup.status.date', { date: formatDate(getLocalCalendarDate(lastBackupAt)) });
}

function useDeviceOnlyFileCount(lastBackupAt: number | null): number {
  const receipts = useRecords(useServices().database.receipts);
  const syncMode = useDeviceSetting('syncMode');
  const pendingFileCount = useSyncSelector((state) => state.pendingFileCount);
  const newReceipts = useMemo(
    () => (syncMode === 'nas' ? [] : listReceiptsWithNewFile(receipts, lastBackupAt)),
    [syncMode, receipts, lastBackupAt],
  );
  // Cloud sync brings receipts whose file is on another device.
  const totals = useOriginalTotals(syncMode === 'cloud' ? newReceipts : null);

  if (syncMode === 'nas') return pendingFileCount;
  return totals?.fileCount ?? uniqBy(newReceipts, 'fileHash').length;
}

export function useBackupStatus(): BackupStatus {
  const today = useToday();
  const localizer = useLocalizer();
  const lastBackupAt = useDeviceSetting('lastBackupAt');
  const count = useDeviceOnlyFileCount(lastBackupAt);

  return {
    lastBackupAt,
    lastBackupText: formatLastBackup(lastBackupAt, today, localizer),
    deviceOnlyText: count > 0 ? localizer.translate('backup.status.deviceOnly', { count }) : null,
  };
}
