import type { CalendarDate } from '@/core/calendarDate';
import type { Receipt } from '@/core/records/receipt';

/** A recurring entry requires a date and a total other than zero. */
export function isRepeatable<TValues extends Pick<Receipt, 'date' | 'grossAmount'>>(
  values: TValues,
): values is TValues & { date: CalendarDate } {
  return values.date !== null && Boolean(values.grossAmount);
}
