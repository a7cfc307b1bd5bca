import type { Folder } from '@/core/records/folder';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Trip } from '@/core/records/trip';
import { sumTrips, type TripTotal } from '@/features/tax/domain/sumTrips';

import type { FigureRules } from './figureRules';
import type { FigureSource } from './figureSource';
import { getOrCreate } from '@/core/getOrCreate';
import { isInDateRange } from './period';

export interface MileageTotals {
  trips: Trip[];
  totals: TripTotal[];
  /** Rental trips by the id of their property's folder. */
  rentalFolders: ReadonlyMap<string | null, TripTotal[]>;
}

/** A trip without a folder is selected together with any folder of its area. */
function isInFolders(trip: Trip, folders: readonly Folder[]): boolean {
  return folders.some((folder) =>
    trip.folderId === null ? folder.area === trip.area : folder.id === trip.folderId,
  );
}

function selectTrips(source: FigureSource, { dateRange, area, folderIds }: FigureRules): Trip[] {
  const selectedFolders = folderIds && source.folders.filter((folder) => folderIds.has(folder.id));
  return source.trips.filter(
    (trip) =>
      isInDateRange(trip.date, dateRange) &&
      isActiveRecord(trip) &&
      (area === 'overall' || trip.area === area) &&
      (selectedFolders === null || isInFolders(trip, selectedFolders)),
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
