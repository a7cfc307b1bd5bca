import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { getLocalCalendarDate } from '@/core/calendarDate';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { useOriginalTotals } from './useOriginalTotals';
import { listReceiptsWithNewFile } from '../domain/listReceiptsWithNewFile';

interface BackupStatus {
  lastBackupAt: number | null;
  lastBackupText: string;
  /** The originals that are in no backup and on no NAS. */
  deviceOnlyFileCount: number;
  /** Null if there is no such original. */
  deviceOnlyText: string | null;
}

function formatLastBackup(
  lastBackupAt: number | null,
  now: number,
  { translate, formatDate }: Localizer,
): string {
  if (lastBackupAt === null) return translate('backup.status.never');

  const dayCount = differenceInCalendarDays(now, lastBackupAt);
  if (dayCount === 0) return translate('backup.status.today');
  if (dayCount === 1) return translate('backup.status.yesterday');
  return translate('backup.status.date', { date: formatDate(getLocalCalendarDate(lastBackupAt)) });
}

function useDeviceOnlyFileCount(lastBackupAt: number | null): number {
  const receipts = useRecords(useServices().database.receipts);
  const syncMode = useDeviceSetting('syncMode');
  const hasSynced = useDeviceSetting('lastSyncAt') !== null;
  const newReceipts = useMemo(
    () => (syncMode === 'nas' ? [] : listReceiptsWithNewFile(receipts, lastBackupAt)),
    [syncMode, receipts, lastBackupAt],
  );
  // Only after a sync can a receipt's file be on another device.
  const totals = useOriginalTotals(hasSynced ? newReceipts : null);
  return totals?.fileCount ?? uniqBy(newReceipts, 'fileHash').length;
}

export function useBackupStatus(): BackupStatus {
  const { clock } = useServices();
  const localizer = useLocalizer();
  const lastBackupAt = useDeviceSetting('lastBackupAt');
  const count = useDeviceOnlyFileCount(lastBackupAt);

  return {
    lastBackupAt,
    lastBackupText: formatLastBackup(lastBackupAt, clock.getTimestamp(), localizer),
    deviceOnlyFileCount: count,
    deviceOnlyText: count ? localizer.translate('backup.status.deviceOnly', { count }) : null,
  };
}
