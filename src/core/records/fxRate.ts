import { z } from 'zod';

import {
  calendarDateSchema,
  currencyCodeSchema,
  positiveDecimalStringSchema,
  timestampSchema,
} from './fields';

export const fxRateSchema = z.object({
  /** `<requested date>/<baseCurrency>/<currency>`; the month selects the storage partition. */
  id: z.string(),
  /** The day on which the rate was quoted: the requested date or the nearest earlier one. */
  date: calendarDateSchema,
  currency: currencyCodeSchema,
  baseCurrency: currencyCodeSchema,
  /** Units of `currency` per unit of `baseCurrency`. */
  rate: positiveDecimalStringSchema,
  fetchedAt: timestampSchema,
});
export type FxRate = z.infer<typeof fxRateSchema>;
