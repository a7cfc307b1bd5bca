import { getYear } from '@/core/calendarDate';

import { useToday } from './useToday';

export function useCurrentYear(): number {
  return getYear(useToday());
}
