import type Big from 'big.js';
import { z } from 'zod';

const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const rateRequestSchema = z.strictObject({
  date: z.iso.date(),
  currency: currencyCodeSchema,
  baseCurrency: currencyCodeSchema.default('EUR'),
});
export type RateRequest = z.infer<typeof rateRequestSchema>;

export interface FeedQuery extends RateRequest {
  earliestDate: string;
}

/** On `date`, `amount` of the currency was worth `baseAmount` of the base currency. */
export interface FeedQuote {
  date: string;
  amount: Big;
  baseAmount: Big;
}

export interface RateFeed {
  /** Resolves with the newest quote up to `query.date`, or null. Rejects if the feed fails. */
  fetchQuote(query: FeedQuery, signal: AbortSignal): Promise<FeedQuote | null>;
}
