import { getLocalCalendarDate } from '@/core/calendarDate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { useSyncSelector } from '../useSyncSelector';

/** Returns `Today, 08:12` (`08:12` if `isCompact`) or `16 Dec 2026, 08:12`; null if never synced. */
export function useLastSyncLabel({ isCompact = false } = {}): string | null {
  const { translate, formatDate, formatTime } = useLocalizer();
  const today = useToday();
  const lastSyncAt = useSyncSelector((state) => state.lastSyncAt);
  if (lastSyncAt === null) return null;

  const date = getLocalCalendarDate(lastSyncAt);
  const time = formatTime(lastSyncAt);
  if (date !== today) return `${formatDate(date)}, ${time}`;
  return isCompact ? time : translate('sync.status.today', { time });
}
