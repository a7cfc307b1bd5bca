import Big from 'big.js';

import type { FeedQuote, RateFeed, RateRequest } from './rateFeed';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
/** Without a limit, a discontinued currency would get a rate that is years old. */
const MAX_QUOTE_AGE_MS = 14 * DAY_MS;
/** Leaves time to respond before the app's own timeout of 8 s. */
const FEED_TIMEOUT_MS = 6000;
/** The app stores a rate with at most 12 integer digits and 20 decimals. */
const RATE_LIMIT = 1e12;

const Rate = Big();
Rate.DP = 20;
// The app divides by the rate and rounds half up. With a rate that is rounded up, an exact half
// cent would fall just below the half and be rounded down.
Rate.RM = Big.roundDown;

export interface RateFeeds {
  ecb: RateFeed;
  bankOfRussia: RateFeed;
}

interface ExchangeRate {
  /** The requested date, or the nearest earlier one that has a quote. */
  date: string;
  currency: string;
  /** Units of `currency` per unit of the base currency. */
  rate: string;
}

/** Resolves with null if no rate is published for `request`. */
export async function fetchExchangeRate(
  feeds: RateFeeds,
  request: RateRequest,
  now: number,
): Promise<ExchangeRate | null> {
  const { date, currency, baseCurrency } = request;
  if (currency === baseCurrency) return { date, currency, rate: '1' };
  // For a future date, both feeds return their latest rate, which the app would cache.
  if (date > formatUtcDate(now + MAX_UTC_OFFSET_MS)) return null;

  const feed = [currency, baseCurrency].includes('RUB') ? feeds.bankOfRussia : feeds.ecb;
  const earliestDate = formatUtcDate(Date.parse(date) - MAX_QUOTE_AGE_MS);
  const signal = AbortSignal.timeout(FEED_TIMEOUT_MS);
  const quote = await feed.fetchQuote({ ...request, earliestDate }, signal);
  if (!quote || quote.date < earliestDate || quote.date > date) return null;
  return { date: quote.date, currency, rate: calculateRate(quote) };
}

function calculateRate({ amount, baseAmount }: FeedQuote): string {
  const rate = new Rate(amount).div(baseAmount);
  if (rate.lte(0) || rate.gte(RATE_LIMIT)) {
    throw new RangeError(`rate is ${rate.toFixed()}; it must be above 0 and below ${RATE_LIMIT}`);
  }
  return rate.toFixed();
}

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
