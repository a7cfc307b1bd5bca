import Big from 'big.js';

import type { CurrencyCode } from '@/core/currencies';
import { convertToMajorUnits } from '@/core/money';

import { createAmountCodec, invertSign, type NumberNotation } from './amountText';
import type { ReceiptFormValues } from './receiptFormValues';

function mapAmountTexts(
  values: ReceiptFormValues,
  mapText: (text: string) => string,
): ReceiptFormValues {
  return {
    ...values,
    grossAmount: mapText(values.grossAmount),
    withholdingAmount: mapText(values.withholdingAmount),
    vatLines: values.vatLines.map((line) => ({
      ...line,
      grossAmount: mapText(line.grossAmount),
      vatAmount: mapText(line.vatAmount),
    })),
  };
}

/** Inverts every amount. An empty total receives the sign, for the digits to follow. */
export function toggleRefund(values: ReceiptFormValues): ReceiptFormValues {
  return {
    ...mapAmountTexts(values, (text) => text && invertSign(text)),
    grossAmount: invertSign(values.grossAmount),
  };
}

/** Keeps the printed numbers, with the fraction digits of `currency`, and clears the rate. */
export function changeCurrency(
  values: ReceiptFormValues,
  currency: CurrencyCode,
  notation: NumberNotation,
): ReceiptFormValues {
  if (currency === values.currency) return values;
  const { parseAmount } = createAmountCodec(values.currency, notation);
  const { normalizeAmount } = createAmountCodec(currency, notation);

  function convertText(text: string): string {
    const amount = parseAmount(text);
    if (amount === null) return text;
    const withoutTrailingZeros = new Big(convertToMajorUnits(amount, values.currency)).toFixed();
    return normalizeAmount(notation.formatPlainDecimal(withoutTrailingZeros));
  }

  return { ...mapAmountTexts(values, convertText), currency, manualRate: '' };
}
