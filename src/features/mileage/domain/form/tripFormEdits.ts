import type { CalendarDate } from '@/core/calendarDate';
import type { Area } from '@/core/records/fields';
import type { Trip, Vehicle } from '@/core/records/trip';

import {
  applyDefaultRate,
  createRepeatedValues,
  findAppliedDefaultRate,
  type TripFormContext,
  type TripFormValues,
} from './tripFormValues';

/** A change of one field together with the fields that depend on it. */
export type TripEdit = (values: TripFormValues, context: TripFormContext) => TripFormValues;

/** A default rate follows `date`; any other rate stays. */
export function chooseDate(date: CalendarDate): TripEdit {
  return (values, context) =>
    findAppliedDefaultRate(values, context)
      ? applyDefaultRate({ ...values, date }, context)
      : { ...values, date };
}

export function chooseVehicle(vehicle: Vehicle): TripEdit {
  return (values, context) =>
    vehicle === values.vehicle ? values : applyDefaultRate({ ...values, vehicle }, context);
}

/** Preselects the property if there is only one. */
export function chooseArea(area: Area): TripEdit {
  return (values, { propertyIds }) => {
    if (area !== 'rental') return { ...values, area, folderId: null };
    const onlyPropertyId = propertyIds.length === 1 ? propertyIds[0] : null;
    return { ...values, area, folderId: values.folderId ?? onlyPropertyId ?? null };
  };
}

/** Copies `trip`, but keeps the date and a purpose that came from none of `offeredTrips`. */
export function chooseRoute(trip: Trip, offeredTrips: readonly Trip[]): TripEdit {
  return ({ date, purpose }, context) => {
    const isPurposeTyped =
      purpose !== '' && offeredTrips.every((offer) => offer.purpose !== purpose);
    const values = createRepeatedValues(trip, date, context);
    return isPurposeTyped ? { ...values, purpose } : values;
  };
}
