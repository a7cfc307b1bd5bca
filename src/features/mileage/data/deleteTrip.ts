import { stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';

function saveDeletedAt(
  { database, clock }: AppServices,
  tripId: string,
  deletedAt: number | null,
): Promise<void> {
  return database.saveChanges(() => {
    const trip = database.trips.getRecord(tripId);
    return { trips: trip ? [stampUserEdit({ ...trip, deletedAt }, clock.getTimestamp())] : [] };
  });
}

export function deleteTrip(services: AppServices, tripId: string): Promise<void> {
  return saveDeletedAt(services, tripId, services.clock.getTimestamp());
}

export function undoTripDeletion(services: AppServices, tripId: string): Promise<void> {
  return saveDeletedAt(services, tripId, null);
}
