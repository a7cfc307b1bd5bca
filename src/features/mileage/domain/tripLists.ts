import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { getMonthIndex, getYear } from '@/core/calendarDate';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Trip } from '@/core/records/trip';
import { sumTrips, type TripTotal } from '@/features/tax/domain/sumTrips';

import { formatRoute } from './mileageLabels';

const MAX_RECENT_ROUTE_COUNT = 6;

export type TripListItem =
  | { kind: 'month'; key: string; monthIndex: number; totals: TripTotal[] }
  | { kind: 'trip'; key: string; trip: Trip; isFirst: boolean; isLast: boolean };

function compareLatestFirst(first: Trip, second: Trip): number {
  if (first.date === second.date) return second.createdAt - first.createdAt;
  return first.date < second.date ? 1 : -1;
}

/** Returns the trips that are not deleted, latest first. */
export function listActiveTrips(trips: readonly Trip[]): Trip[] {
  return trips.filter(isActiveRecord).sort(compareLatestFirst);
}

/** Returns `currentYear` and the years of `trips`, latest first. */
export function listTripYears(trips: readonly Trip[], currentYear: number): number[] {
  const years = uniq([currentYear, ...trips.map((trip) => getYear(trip.date))]);
  return years.sort((first, second) => second - first);
}

/** Returns the latest trip of each recently used route. `sortedTrips` is latest first. */
export function listRecentRoutes(sortedTrips: readonly Trip[]): Trip[] {
  const tripsByRoute = new Map<string, Trip>();
  for (const trip of sortedTrips) {
    const route = formatRoute(trip).toLowerCase();
    if (route !== '' && !tripsByRoute.has(route)) tripsByRoute.set(route, trip);
    if (tripsByRoute.size === MAX_RECENT_ROUTE_COUNT) break;
  }
  return [...tripsByRoute.values()];
}

function createMonthItems(monthIndex: number, trips: readonly Trip[]): TripListItem[] {
  const tripItems = trips.map((trip, index): TripListItem => {
    const isLast = index === trips.length - 1;
    return { kind: 'trip', key: trip.id, trip, isFirst: index === 0, isLast };
  });
  return [
    { kind: 'month', key: String(monthIndex), monthIndex, totals: sumTrips(trips) },
    ...tripItems,
  ];
}

/** Returns each month of one year followed by its trips, latest month first. */
export function groupTripsByMonth(yearTrips: readonly Trip[]): TripListItem[] {
  return Object.entries(groupBy(yearTrips, (trip) => getMonthIndex(trip.date)))
    .sort(([firstIndex], [secondIndex]) => Number(secondIndex) - Number(firstIndex))
    .flatMap(([monthIndex, trips]) => createMonthItems(Number(monthIndex), trips));
}
