import { calculateIncludedVat, type DecimalString } from '@/core/money';

import { parseExactAmount } from '../exactValues';
import type { StatedValues } from '../fieldReading';
import { sumGrossAmounts } from '../vat/vatArithmetic';

/**
 * Reads euro amounts that a code lists in the order of `vatRates`. A null rate is one that the code
 * leaves open; if it has an amount, the VAT lines are left to the printed text.
 */
export function sumGrossByRate(
  amountTexts: readonly string[],
  vatRates: readonly (DecimalString | null)[],
): StatedValues | null {
  const amounts = amountTexts.map((text) => parseExactAmount(text.replace(',', '.'), 'EUR'));
  if (amounts.length !== vatRates.length || amounts.includes(null)) return null;

  const vatLines = vatRates.flatMap((vatRate, index) => {
    const grossAmount = amounts[index];
    return grossAmount
      ? { vatRate, grossAmount, vatAmount: calculateIncludedVat(grossAmount, vatRate ?? '0') }
      : [];
  });
  return {
    grossAmount: sumGrossAmounts(vatLines),
    currency: 'EUR',
    vatLines: vatLines.some(({ vatRate }) => vatRate === null) ? null : vatLines,
  };
}
