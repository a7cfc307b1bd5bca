import { z } from 'zod';

import {
  AREAS,
  calendarDateSchema,
  currencyCodeSchema,
  decimalStringSchema,
  minorUnitsSchema,
  positiveDecimalStringSchema,
  recordIdSchema,
  timestampSchema,
} from './fields';
import { syncedRecordSchema } from './syncedRecord';

export const MAX_TRIP_TEXT_LENGTH = 200;

export const VEHICLES = ['car', 'motorcycle', 'bike'] as const;
export type Vehicle = (typeof VEHICLES)[number];

export const tripSchema = syncedRecordSchema.extend({
  createdAt: timestampSchema,
  date: calendarDateSchema,
  from: z.string().max(MAX_TRIP_TEXT_LENGTH),
  to: z.string().max(MAX_TRIP_TEXT_LENGTH),
  purpose: z.string().max(MAX_TRIP_TEXT_LENGTH),
  /** The whole distance, including the return leg of a round trip. */
  distance: positiveDecimalStringSchema,
  distanceUnit: z.enum(['km', 'mi']),
  isRoundTrip: z.boolean(),
  routeSource: z.enum(['manual', 'map']),
  vehicle: z.enum(VEHICLES),
  area: z.enum(AREAS),
  /** The property of a rental trip. */
  folderId: recordIdSchema.nullable(),
  currency: currencyCodeSchema,
  /** Major units of `currency` per `distanceUnit`. */
  ratePerUnit: decimalStringSchema,
  allowance: minorUnitsSchema,
});
export type Trip = z.infer<typeof tripSchema>;
export type DistanceUnit = Trip['distanceUnit'];
