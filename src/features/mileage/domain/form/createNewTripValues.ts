import type { CalendarDate } from '@/core/calendarDate';
import type { Trip } from '@/core/records/trip';

import { chooseArea } from './tripFormEdits';
import {
  createBlankValues,
  createRepeatedValues,
  type TripFormContext,
  type TripFormValues,
} from './tripFormValues';
import { listActiveTrips } from '../tripLists';

/** Repeats the trip with `templateTripId`, or takes the vehicle and area of the latest trip. */
export function createNewTripValues(
  storedTrips: readonly Trip[],
  { date, templateTripId }: { date: CalendarDate; templateTripId?: string },
  context: TripFormContext,
): TripFormValues {
  const trips = listActiveTrips(storedTrips);
  const templateTrip = trips.find((trip) => trip.id === templateTripId);
  if (templateTrip) return createRepeatedValues(templateTrip, date, context);

  const { vehicle = 'car', area = 'business' } = trips[0] ?? {};
  const applyArea = chooseArea(area);
  return applyArea(createBlankValues(date, vehicle, context), context);
}
