import { type CalendarDate, getLocalCalendarDate } from '@/core/calendarDate';

import { useEditor } from './useEditor';
import { useFieldValue } from './useFieldValue';

/** Returns the date that selects the tax rules: the form's, or the day the receipt was added. */
export function useEffectiveDate(): CalendarDate {
  const { createdAt } = useEditor().receipt;
  return useFieldValue('date') ?? getLocalCalendarDate(createdAt);
}
