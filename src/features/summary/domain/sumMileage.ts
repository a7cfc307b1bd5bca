import { getOrCreate } from '@/core/getOrCreate';
import type { Folder } from '@/core/records/folder';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Trip } from '@/core/records/trip';
import { sumTrips, type TripTotal } from '@/features/tax/domain/sumTrips';

import type { FigureRules } from './figureRules';
import type { FigureSource } from './figureSource';
import { isInDateRange } from './period';

export interface MileageTotals {
  trips: Trip[];
  totals: TripTotal[];
  /** Rental trips by the id of their property's folder. */
  rentalFolders: ReadonlyMap<string | null, TripTotal[]>;
}

/**
 * A trip without a folder is selected together with any folder of its area. A trip whose folder is
 * deleted needs all of them, so that exports per property do not each count it.
 */
function isInFolders(
  trip: Trip,
  activeFolders: readonly Folder[],
  folderIds: ReadonlySet<string | null>,
): boolean {
  if (activeFolders.some(({ id }) => id === trip.folderId)) return folderIds.has(trip.folderId);

  const areaFolders = activeFolders.filter(({ area }) => area === trip.area);
  const selectedCount = areaFolders.filter(({ id }) => folderIds.has(id)).length;
  return selectedCount > 0 && (trip.folderId === null || selectedCount === areaFolders.length);
}

function selectTrips(source: FigureSource, { dateRange, area, folderIds }: FigureRules): Trip[] {
  const activeFolders = source.folders.filter(isActiveRecord);
  return source.trips.filter(
    (trip) =>
      isInDateRange(trip.date, dateRange) &&
      isActiveRecord(trip) &&
      (area === 'overall' || trip.area === area) &&
      (folderIds === null || isInFolders(trip, activeFolders, folderIds)),
  );
}

export function sumMileage(source: FigureSource, rules: FigureRules): MileageTotals {
  const trips = selectTrips(source, rules);
  const rentalTrips = new Map<string | null, Trip[]>();
  for (const trip of trips) {
    if (trip.area === 'rental') getOrCreate(rentalTrips, trip.folderId, () => []).push(trip);
  }

  return {
    trips,
    totals: sumTrips(trips),
    rentalFolders: new Map(
      [...rentalTrips].map(([folderId, group]) => [folderId, sumTrips(group)]),
    ),
  };
}
