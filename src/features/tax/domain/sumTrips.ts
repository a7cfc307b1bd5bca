import Big from 'big.js';
import sumBy from 'lodash/sumBy';
import uniqWith from 'lodash/uniqWith';

import type { Trip } from '@/core/records/trip';

export interface TripTotal extends Pick<
  Trip,
  'distance' | 'distanceUnit' | 'allowance' | 'currency'
> {
  tripCount: number;
}

function hasSameUnits(first: Trip, second: Trip): boolean {
  return first.distanceUnit === second.distanceUnit && first.currency === second.currency;
}

/** Returns one total per distance unit and currency, which differ after a change of country. */
export function sumTrips(trips: readonly Trip[]): TripTotal[] {
  return uniqWith(trips, hasSameUnits).map((firstTrip) => {
    const group = trips.filter((trip) => hasSameUnits(trip, firstTrip));
    return {
      distance: group.reduce((sum, trip) => sum.plus(trip.distance), new Big(0)).toFixed(),
      distanceUnit: firstTrip.distanceUnit,
      allowance: sumBy(group, 'allowance'),
      currency: firstTrip.currency,
      tripCount: group.length,
    };
  });
}
