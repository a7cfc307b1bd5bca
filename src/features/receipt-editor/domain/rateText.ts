import Big from 'big.js';

import type { CurrencyCode } from '@/core/currencies';
import type { DecimalString } from '@/core/money';
import { parseDecimalInput } from '@/core/numberInput';
import { positiveDecimalStringSchema } from '@/core/records/fields';

import type { NumberNotation } from './amountText';

const SIGNIFICANT_DIGIT_COUNT = 8;

/** Ruble rates are quoted as rubles per foreign unit, the inverse of the stored rate. */
export function isQuoteInverted(baseCurrency: CurrencyCode): boolean {
  return baseCurrency === 'RUB';
}

/** Converts a stored rate to the displayed quote, and back. */
function convertQuote(rate: DecimalString, baseCurrency: CurrencyCode): Big {
  return isQuoteInverted(baseCurrency) ? new Big(1).div(rate) : new Big(rate);
}

export function formatRate(
  rate: DecimalString | null,
  baseCurrency: CurrencyCode,
  notation: NumberNotation,
): string {
  if (rate === null) return '';
  const quote = convertQuote(rate, baseCurrency).prec(SIGNIFICANT_DIGIT_COUNT);
  return notation.formatPlainDecimal(quote.toFixed());
}

/** Returns the rate to store, or null unless `text` is a positive number. */
export function parseRate(text: string, baseCurrency: CurrencyCode): DecimalString | null {
  const quote = positiveDecimalStringSchema.safeParse(parseDecimalInput(text));
  return quote.success ? convertQuote(quote.data, baseCurrency).toFixed() : null;
}
