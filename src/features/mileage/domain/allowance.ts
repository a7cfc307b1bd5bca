import Big from 'big.js';

import type { CurrencyCode } from '@/core/currencies';
import { convertToMinorUnits, type DecimalString, type MinorUnits } from '@/core/money';
import { parseDecimalInput } from '@/core/numberInput';
import type { Trip } from '@/core/records/trip';
import type { NumberFormatters } from '@/infrastructure/localization/createNumberFormatters';

const MIN_RATE_DIGIT_COUNT = 2;
const MAX_RATE_DIGIT_COUNT = 4;

/** Returns `distance` × `ratePerUnit`, rounded half up. */
export function calculateAllowance({
  distance,
  ratePerUnit,
  currency,
}: Pick<Trip, 'distance' | 'ratePerUnit' | 'currency'>): MinorUnits {
  return convertToMinorUnits(new Big(distance).times(ratePerUnit), currency);
}

/** Low enough to refuse a rate that was typed in cents, such as 30 for 0.30. */
export function getMaxRate(currency: CurrencyCode): DecimalString {
  return currency === 'RUB' ? '500' : '5';
}

/** Returns null unless `text` is from 0 to the maximum rate. It may have a currency sign. */
export function parseRateInput(text: string, currency: CurrencyCode): DecimalString | null {
  const value = parseDecimalInput(text.replace(/\p{Sc}/u, ''));
  if (value === null) return null;

  const rate = new Big(value).round(MAX_RATE_DIGIT_COUNT);
  return rate.gte(0) && rate.lte(getMaxRate(currency)) ? rate.abs().toFixed() : null;
}

/** `0.30`, `0.655`, or blank for null. */
export function formatRateInput(
  ratePerUnit: DecimalString | null,
  { formatPlainDecimal }: Pick<NumberFormatters, 'formatPlainDecimal'>,
): string {
  if (ratePerUnit === null) return '';
  const [integerDigits, fractionDigits = ''] = ratePerUnit.split('.');
  return formatPlainDecimal(`${integerDigits}.${fractionDigits.padEnd(MIN_RATE_DIGIT_COUNT, '0')}`);
}
