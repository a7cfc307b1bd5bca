import { monthsInYear } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { getMonthIndex } from '@/core/calendarDate';
import type { Trip } from '@/core/records/trip';
import { sumTrips, type TripTotal } from '@/features/tax/domain/sumTrips';

interface YearSummary {
  /** In the units of the first trip. */
  total: TripTotal;
  /** The totals in other units, after a change of country. */
  otherTotals: TripTotal[];
  /** The distance of each month, as a fraction of the longest month's. */
  monthFractions: number[];
}

/** Returns null if `yearTrips` is empty. */
export function summarizeYear(yearTrips: readonly Trip[]): YearSummary | null {
  const [total, ...otherTotals] = sumTrips(yearTrips);
  if (!total) return null;

  const comparableTrips = yearTrips.filter((trip) => trip.distanceUnit === total.distanceUnit);
  const tripsByMonth = groupBy(comparableTrips, (trip) => getMonthIndex(trip.date));
  const distances = times(monthsInYear, (monthIndex) =>
    sumBy(tripsByMonth[monthIndex], (trip) => Number(trip.distance)),
  );
  const maxDistance = Math.max(...distances);
  return {
    total,
    otherTotals,
    monthFractions: distances.map((distance) => distance / maxDistance),
  };
}
