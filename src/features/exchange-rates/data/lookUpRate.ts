import { getLocalCalendarDate } from '@/core/calendarDate';
import { applyTimeout } from '@/core/timeout';
import type { AppServices } from '@/infrastructure/services/appServices';
import type {
  ExchangeRateQuote,
  ExchangeRateRequest,
  ExchangeRateSource,
} from '@/infrastructure/services/exchangeRateSource';

import { getRateId, isQuoteApplicable, isQuoteProvisional } from '../domain/rateRules';

const RATE_TIMEOUT_MS = 8000;

/** `unreachable` covers an offline device, a timeout and a failing service. */
export type RateResult =
  | { kind: 'found'; quote: ExchangeRateQuote; isProvisional: boolean }
  | { kind: 'notFound' }
  | { kind: 'unreachable' };

async function fetchQuote(
  source: ExchangeRateSource,
  request: ExchangeRateRequest,
  now: number,
): Promise<RateResult> {
  // Only these three values leave the device, whatever other properties `request` has.
  const { date, currency, baseCurrency } = request;
  try {
    const response = source.fetchRate({ date, currency, baseCurrency });
    const quote = await applyTimeout(response, RATE_TIMEOUT_MS);
    if (!quote || !isQuoteApplicable(quote, request)) return { kind: 'notFound' };
    return { kind: 'found', quote, isProvisional: isQuoteProvisional(quote, request, now) };
  } catch {
    return { kind: 'unreachable' };
  }
}

/** Returns the cached rate, or fetches and caches it. Rejects only if the cache write fails. */
export async function lookUpRate(
  { clock, database, exchangeRateSource }: AppServices,
  request: ExchangeRateRequest,
): Promise<RateResult> {
  const id = getRateId(request);
  const cachedRate = database.fxRates.getRecord(id);
  if (cachedRate) return { kind: 'found', quote: cachedRate, isProvisional: false };

  const fetchedAt = clock.getTimestamp();
  if (request.date > getLocalCalendarDate(fetchedAt)) return { kind: 'notFound' };

  const result = await fetchQuote(exchangeRateSource, request, fetchedAt);
  const isFinal = result.kind === 'found' && !result.isProvisional;
  if (isFinal && database.fxRates.isRecordReadable(id)) {
    const fxRate = { ...result.quote, id, baseCurrency: request.baseCurrency, fetchedAt };
    await database.saveChanges(() => ({ fxRates: [fxRate] }));
  }
  return result;
}
