import { getMonthIndex } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import type { DecimalString } from '@/core/money';
import type { ExchangeRateRequest } from '@/infrastructure/services/exchangeRateSource';

/** Invented, but of a realistic size. */
const UNITS_PER_EURO: Partial<Record<CurrencyCode, number>> = {
  AUD: 1.7,
  CAD: 1.55,
  CHF: 0.94,
  CNY: 8.1,
  CZK: 24.8,
  DKK: 7.46,
  EUR: 1,
  GBP: 0.85,
  JPY: 168,
  MXN: 21.5,
  NOK: 11.6,
  PLN: 4.25,
  RUB: 95,
  SEK: 11.1,
  TRY: 46,
  USD: 1.12,
};
const MONTHLY_DRIFT = 0.002;

/** Returns a rate that depends on the month, or null for a currency that is not listed. */
export function getStandInRate({
  date,
  currency,
  baseCurrency,
}: ExchangeRateRequest): DecimalString | null {
  const units = UNITS_PER_EURO[currency];
  const baseUnits = UNITS_PER_EURO[baseCurrency];
  if (units === undefined || baseUnits === undefined) return null;
  return ((units / baseUnits) * (1 + getMonthIndex(date) * MONTHLY_DRIFT)).toFixed(6);
}
