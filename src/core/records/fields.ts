import { z } from 'zod';

import { MAX_MINOR_UNITS } from '../money';

export const TAX_COUNTRIES = ['DE', 'ES', 'US', 'RU'] as const;
export type TaxCountry = (typeof TAX_COUNTRIES)[number];

export const LANGUAGES = ['de', 'en', 'es', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const AREAS = ['business', 'private', 'rental'] as const;
export type Area = (typeof AREAS)[number];

export const DIRECTIONS = ['expense', 'income'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A lower-case UUID. Its first two digits select the storage partition. */
export const recordIdSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export const calendarDateSchema = z.iso.date();
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const minorUnitsSchema = z.int().min(-MAX_MINOR_UNITS).max(MAX_MINOR_UNITS);
export const decimalStringSchema = z.string().regex(/^\d{1,12}(\.\d{1,20})?$/);
export const positiveDecimalStringSchema = decimalStringSchema.regex(/[1-9]/);
export const fileHashSchema = z.string().regex(/^[0-9a-f]{64}$/);
