import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getLocalCalendarDate } from '@/core/calendarDate';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { useOriginalTotals } from './useOriginalTotals';

interface BackupStatus {
  lastBackupAt: number | null;
  lastBackupText: string;
  /** The originals that are in no backup and on no NAS. Null until they are counted. */
  deviceOnlyFileCount: number | null;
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

export function useBackupStatus(): BackupStatus {
  const { clock } = useServices();
  const localizer = useLocalizer();
  const lastBackupAt = useDeviceSetting('lastBackupAt');
  const isSyncingFiles = useDeviceSetting('syncMode') === 'nas';
  const newFileCount = useOriginalTotals(lastBackupAt)?.fileCount ?? null;
  const count = isSyncingFiles ? 0 : newFileCount;

  return {
    lastBackupAt,
    lastBackupText: formatLastBackup(lastBackupAt, clock.getTimestamp(), localizer),
    deviceOnlyFileCount: count,
    deviceOnlyText: count ? localizer.translate('backup.status.deviceOnly', { count }) : null,
  };
}
