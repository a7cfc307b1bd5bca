import { z } from 'zod';

import { createParsingSchema } from '@/core/createParsingSchema';
import type { CurrencyCode } from '@/core/currencies';
import type { DecimalString } from '@/core/money';
import type { SyncedRecord } from '@/core/records/syncedRecord';
import { MAX_TRIP_TEXT_LENGTH, type Trip, tripSchema } from '@/core/records/trip';

import { parseRateInput } from '../allowance';
import { getTotalDistance, MAX_DISTANCE, parseDistance } from '../distance';
import type { TripFormContext, TripFormValues } from './tripFormValues';

/** The message of each validation issue is one of these codes. */
export type TripErrorCode =
  'invalidDistance' | 'roundTripTooLong' | 'invalidRate' | 'propertyRequired' | 'tooLong';

export type TripValues = Omit<Trip, keyof SyncedRecord | 'createdAt' | 'routeSource' | 'allowance'>;

const textSchema = z.string().trim().max(MAX_TRIP_TEXT_LENGTH, 'tooLong');

export function createRateSchema(currency: CurrencyCode): z.ZodType<DecimalString, string> {
  return createParsingSchema((text) => parseRateInput(text, currency), 'invalidRate');
}

/** Returns the schema that converts the form's texts to the values of a trip. */
export function createTripFormSchema({
  currency,
  distanceUnit,
  notation,
  propertyIds,
}: TripFormContext): z.ZodType<TripValues, TripFormValues> {
  return tripSchema
    .pick({ date: true, isRoundTrip: true, vehicle: true, area: true, folderId: true })
    .extend({
      from: textSchema,
      to: textSchema,
      purpose: textSchema,
      oneWayDistance: createParsingSchema(
        (text) => parseDistance(text, distanceUnit, notation.groupSeparator),
        'invalidDistance',
      ),
      ratePerUnit: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createRateSchema(currency)),
    })
    .transform(({ oneWayDistance, ...values }) => ({
      ...values,
      distance: getTotalDistance(oneWayDistance, values.isRoundTrip),
      distanceUnit,
      currency,
    }))
    .refine(({ distance }) => Number(distance) <= Number(MAX_DISTANCE), {
      path: ['oneWayDistance'],
      error: 'roundTripTooLong',
    })
    .refine(
      ({ area, folderId }) => area !== 'rental' || propertyIds.some((id) => id === folderId),
      {
        path: ['folderId'],
        error: 'propertyRequired',
      },
    );
}
