import Big from 'big.js';
import memoize from 'lodash/memoize';

import { type CurrencyCode, getFractionDigitCount } from '@/core/currencies';
import {
  convertToMajorUnits,
  convertToMinorUnits,
  type DecimalString,
  type MinorUnits,
} from '@/core/money';
import type { Language } from '@/core/records/fields';

export interface NumberFormatters {
  /** For `parseAmountInput` and `parseDecimalInput`. */
  groupSeparator: string;
  /** `€1,234.56`, `−€8.79` */
  formatMoney(amount: MinorUnits, currency: CurrencyCode): string;
  /** `+€1,234.56`, `−€8.79`, `€0.00` */
  formatSignedMoney(amount: MinorUnits, currency: CurrencyCode): string;
  /** `€1,235` */
  formatRoundedMoney(amount: MinorUnits, currency: CurrencyCode): string;
  /** `€0.30`, `$0.655` */
  formatUnitPrice(price: DecimalString, currency: CurrencyCode): string;
  /** `1,234.5` */
  formatNumber(value: number | DecimalString): string;
  /** `19%`, `7,5 %` */
  formatPercent(percent: number | DecimalString): string;
  /** `1234,50`: the language's decimal mark and no grouping, for text fields and CSV cells. */
  formatPlainDecimal(value: DecimalString): string;
}

const SEPARATORS: Record<Language, { decimalSeparator: string; groupSeparator: string }> = {
  de: { decimalSeparator: ',', groupSeparator: '.' },
  en: { decimalSeparator: '.', groupSeparator: ',' },
  es: { decimalSeparator: ',', groupSeparator: '.' },
  ru: { decimalSeparator: ',', groupSeparator: ' ' },
};

const MAX_FRACTION_DIGIT_COUNT = 4;

export function createNumberFormatters(language: Language): NumberFormatters {
  const { decimalSeparator, groupSeparator } = SEPARATORS[language];
  // Constructing an Intl.NumberFormat takes far longer than formatting with it.
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(language, options),
    (options) => JSON.stringify(options),
  );

  function formatValue(value: number | DecimalString, options: Intl.NumberFormatOptions): string {
    return getNumberFormat(options).format(Number(value)).replace('-', '−');
  }

  function formatAmount(amount: MinorUnits, currency: CurrencyCode, digitCount: number): string {
    return formatValue(convertToMajorUnits(amount, currency), {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  }

  function formatMoney(amount: MinorUnits, currency: CurrencyCode): string {
    // Adding zero converts -0 to 0.
    return formatAmount(amount + 0, currency, getFractionDigitCount(currency));
  }

  return {
    groupSeparator,
    formatMoney,
    formatSignedMoney: (amount, currency) =>
      (amount > 0 ? '+' : '') + formatMoney(amount, currency),
    formatRoundedMoney(amount, currency) {
      // Rounding first keeps the minus sign off an amount that rounds to zero.
      const wholeUnits = new Big(convertToMajorUnits(amount, currency)).round();
      return formatAmount(convertToMinorUnits(wholeUnits, currency), currency, 0);
    },
    formatUnitPrice: (price, currency) =>
      formatValue(price, {
        style: 'currency',
        currency,
        maximumFractionDigits: MAX_FRACTION_DIGIT_COUNT,
      }),
    formatNumber: (value) =>
      formatValue(value, { maximumFractionDigits: MAX_FRACTION_DIGIT_COUNT }),
    formatPercent: (percent) =>
      formatValue(Number(percent) / 100, {
        style: 'percent',
        maximumFractionDigits: MAX_FRACTION_DIGIT_COUNT,
      }),
    formatPlainDecimal: (value) => value.replace('.', decimalSeparator),
  };
}
