import Big from 'big.js';
import Papa from 'papaparse';
import { z } from 'zod';

import type { FeedQuery, FeedQuote, RateFeed } from './rateFeed';

/** `OBS_VALUE` is in units of `CURRENCY` per euro. */
const observationSchema = z.object({
  CURRENCY: z.string(),
  TIME_PERIOD: z.iso.date(),
  OBS_VALUE: z.string(),
});
type Observation = z.infer<typeof observationSchema>;

/** Reads the euro reference rates from the data API of the European Central Bank. */
export function createEcbFeed(origin: string): RateFeed {
  return {
    async fetchQuote(query, signal) {
      const response = await fetch(createSeriesUrl(origin, query), { signal });
      // The API returns 404 for a currency that it has never quoted.
      if (response.status === 404) return null;
      if (!response.ok) throw new Error(`The ECB returned status ${response.status}`);

      const { data } = Papa.parse(await response.text(), { header: true, skipEmptyLines: true });
      return findNewestQuote(z.array(observationSchema).parse(data), query);
    },
  };
}

function createSeriesUrl(origin: string, query: FeedQuery): string {
  const quotedCurrencies = [query.currency, query.baseCurrency].filter((code) => code !== 'EUR');
  const parameters = new URLSearchParams({
    startPeriod: query.earliestDate,
    endPeriod: query.date,
    format: 'csvdata',
    detail: 'dataonly',
  });
  return `${origin}/service/data/EXR/D.${quotedCurrencies.join('+')}.EUR.SP00.A?${parameters}`;
}

/** A cross rate combines two observations of the same day. */
function findNewestQuote(observations: Observation[], query: FeedQuery): FeedQuote | null {
  const newestDatesFirst = observations
    .map(({ TIME_PERIOD }) => TIME_PERIOD)
    .sort()
    .reverse();
  for (const date of newestDatesFirst) {
    const amount = findUnitsPerEuro(observations, date, query.currency);
    const baseAmount = findUnitsPerEuro(observations, date, query.baseCurrency);
    if (amount && baseAmount) return { date, amount, baseAmount };
  }
  return null;
}

function findUnitsPerEuro(observations: Observation[], date: string, currency: string): Big | null {
  if (currency === 'EUR') return new Big(1);
  const observation = observations.find(
    ({ TIME_PERIOD, CURRENCY }) => TIME_PERIOD === date && CURRENCY === currency,
  );
  // A holiday can have a row with an empty value.
  return observation?.OBS_VALUE ? new Big(observation.OBS_VALUE) : null;
}
