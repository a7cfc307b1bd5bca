import type { CurrencyCode } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';
import type { Receipt, VatLine } from '@/core/records/receipt';

import { createAmountConverter } from './createAmountConverter';

/** The amounts of a receipt, or of its business or private share, in the base currency. */
export interface ReceiptAmounts {
  grossAmount: MinorUnits;
  withholdingAmount: MinorUnits;
  vatLines: readonly VatLine[];
}

export const ZERO_AMOUNTS: ReceiptAmounts = { grossAmount: 0, withholdingAmount: 0, vatLines: [] };

export function mapAmounts(
  amounts: ReceiptAmounts,
  mapAmount: (amount: MinorUnits) => MinorUnits,
): ReceiptAmounts {
  return {
    grossAmount: mapAmount(amounts.grossAmount),
    withholdingAmount: mapAmount(amounts.withholdingAmount),
    vatLines: amounts.vatLines.map((line) => ({
      vatRate: line.vatRate,
      grossAmount: mapAmount(line.grossAmount),
      vatAmount: mapAmount(line.vatAmount),
    })),
  };
}

/** `receipt` must have no exclusion reason. */
export function getReceiptAmounts(receipt: Receipt, baseCurrency: CurrencyCode): ReceiptAmounts {
  const { currency, fxRateToBase: rate } = receipt;
  const amounts = {
    grossAmount: receipt.grossAmount ?? 0,
    withholdingAmount: receipt.withholdingAmount ?? 0,
    vatLines: receipt.vatLines,
  };
  if (currency === baseCurrency || rate === null) return amounts;
  return mapAmounts(amounts, createAmountConverter({ currency, baseCurrency, rate }));
}
