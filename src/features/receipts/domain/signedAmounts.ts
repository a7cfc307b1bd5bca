import type { CurrencyCode } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';
import type { Direction } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';

import { getBaseAmount } from './conversion';

interface ReceiptSum {
  /** Income minus expenses, in the base currency. */
  total: MinorUnits;
  /** The number of receipts without an amount or a rate. */
  excludedCount: number;
}

export function applyDirectionSign(amount: MinorUnits, direction: Direction): MinorUnits {
  return direction === 'income' ? amount : -amount;
}

/** Sums the printed totals of any receipts. Tax figures come from `calculateTotals`. */
export function sumReceipts(receipts: readonly Receipt[], baseCurrency: CurrencyCode): ReceiptSum {
  const sum = { total: 0, excludedCount: 0 };
  for (const receipt of receipts) {
    const baseAmount = getBaseAmount(receipt, baseCurrency);
    if (baseAmount === null) sum.excludedCount++;
    else sum.total += applyDirectionSign(baseAmount, receipt.direction);
  }
  return sum;
}
