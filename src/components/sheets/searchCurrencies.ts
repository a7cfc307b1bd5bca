import memoize from 'lodash/memoize';
import union from 'lodash/union';
import upperFirst from 'lodash/upperFirst';

import { CURRENCY_CODES, type CurrencyCode } from '@/core/currencies';
import { normalizeText } from '@/core/normalizeText';
import type { Language } from '@/core/records/fields';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF', 'RUB'];

/** Hermes lacks `Intl.DisplayNames`, so the name is taken from a formatted amount: "1 euro". */
export const getCurrencyName = memoize(
  (currency: CurrencyCode, language: Language): string => {
    const numberFormat = new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    return upperFirst(numberFormat.format(1).replace('1', '').trim());
  },
  (currency, language) => `${currency}:${language}`,
);

/** Matches `query` against codes and names. `selectedCurrency` and common currencies come first. */
export function searchCurrencies(
  query: string,
  language: Language,
  selectedCurrency: CurrencyCode,
): CurrencyCode[] {
  const currencies = union([selectedCurrency], COMMON_CURRENCIES, CURRENCY_CODES);
  const normalizedQuery = normalizeText(query.trim());
  if (normalizedQuery === '') return currencies;

  return currencies.filter((currency) =>
    normalizeText(`${currency} ${getCurrencyName(currency, language)}`).includes(normalizedQuery),
  );
}
