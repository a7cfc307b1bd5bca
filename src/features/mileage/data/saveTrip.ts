import { stampUserEdit } from '@/core/records/syncedRecord';
import { type Trip, tripSchema } from '@/core/records/trip';
import type { AppServices } from '@/infrastructure/services/appServices';

import { calculateAllowance } from '../domain/allowance';
import type { TripValues } from '../domain/form/tripFormSchema';

/** Saving restores a trip that another device deleted meanwhile, so that no input is lost. */
export function saveTrip(
  { database, clock }: AppServices,
  tripId: string,
  values: TripValues,
): Promise<void> {
  return database.saveChanges(() => {
    const now = clock.getTimestamp();
    const storedTrip = database.trips.getRecord(tripId);
    const trip: Trip = {
      ...values,
      id: tripId,
      updatedAt: storedTrip?.updatedAt ?? 0,
      deletedAt: null,
      createdAt: storedTrip?.createdAt ?? now,
      routeSource: 'manual',
      allowance: calculateAllowance(values),
    };
    return { trips: [tripSchema.parse(stampUserEdit(trip, now))] };
  });
}
