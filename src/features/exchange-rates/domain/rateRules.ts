import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { type CalendarDate, convertToLocalDate } from '@/core/calendarDate';
import type {
  ExchangeRateQuote,
  ExchangeRateRequest,
} from '@/infrastructure/services/exchangeRateSource';

/** A discontinued currency would otherwise be converted at a rate that is years old. */
const MAX_QUOTE_AGE_DAYS = 14;

export function getRateId({ date, baseCurrency, currency }: ExchangeRateRequest): string {
  return `${date}/${baseCurrency}/${currency}`;
}

export function isQuoteApplicable(quote: ExchangeRateQuote, request: ExchangeRateRequest): boolean {
  const ageInDays = differenceInCalendarDays(
    convertToLocalDate(request.date),
    convertToLocalDate(quote.date),
  );
  return quote.currency === request.currency && ageInDays >= 0 && ageInDays <= MAX_QUOTE_AGE_DAYS;
}

/** Both feeds publish a day's rate before that day ends in UTC, whatever the device's time zone. */
export function isPastPublicationDeadline(date: CalendarDate, now: number): boolean {
  return now >= Date.parse(date) + millisecondsInDay;
}

/** Returns true if the rate for the requested day may still be published. */
export function isQuoteProvisional(
  quote: ExchangeRateQuote,
  request: ExchangeRateRequest,
  now: number,
): boolean {
  return quote.date < request.date && !isPastPublicationDeadline(request.date, now);
}
