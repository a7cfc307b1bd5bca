import { z } from 'zod';

import {
  calendarDateSchema,
  currencyCodeSchema,
  decimalStringSchema,
  TAX_COUNTRIES,
} from './fields';
import { syncedRecordSchema } from './syncedRecord';
import { VEHICLES } from './trip';

export const RU_REGIMES = ['usn', 'npd', 'private'] as const;
export type RuRegime = (typeof RU_REGIMES)[number];

const jurisdictionSchema = z.object({
  taxCountry: z.enum(TAX_COUNTRIES),
  ruRegime: z.enum(RU_REGIMES).nullable(),
});
export type Jurisdiction = z.infer<typeof jurisdictionSchema>;

/** Applies from `startYear` until the next period starts. */
const vatPeriodSchema = z.object({ startYear: z.int(), chargesVat: z.boolean() });
export type VatPeriod = z.infer<typeof vatPeriodSchema>;

/** The user's replacement for a country's default rate, for trips from `startDate` on. */
const customMileageRateSchema = z.object({
  taxCountry: z.enum(TAX_COUNTRIES),
  vehicle: z.enum(VEHICLES),
  startDate: calendarDateSchema,
  ratePerUnit: decimalStringSchema,
});
export type CustomMileageRate = z.infer<typeof customMileageRateSchema>;

/** Each tax setting is its own record, so edits to different settings never conflict in sync. */
export const taxSettingSchema = z.discriminatedUnion('id', [
  syncedRecordSchema.extend({ id: z.literal('jurisdiction'), value: jurisdictionSchema }),
  syncedRecordSchema.extend({ id: z.literal('baseCurrency'), value: currencyCodeSchema }),
  syncedRecordSchema.extend({ id: z.literal('vatPeriods'), value: z.array(vatPeriodSchema) }),
  syncedRecordSchema.extend({
    id: z.literal('mileageRates'),
    value: z.array(customMileageRateSchema),
  }),
]);
export type TaxSetting = z.infer<typeof taxSettingSchema>;
