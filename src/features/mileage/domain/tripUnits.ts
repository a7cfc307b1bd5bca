import type { Trip } from '@/core/records/trip';

/** A trip keeps the units of the country in which it was logged. */
export type TripUnits = Pick<Trip, 'currency' | 'distanceUnit'>;
