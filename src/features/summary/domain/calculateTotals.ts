import type { CurrencyCode } from '@/core/currencies';
import type { FigureScope, VatType } from '@/core/figureQuery';
import type { MinorUnits } from '@/core/money';

import { addToBalance, type Balance, createBalance } from './balance';
import type { ReceiptBreakdown } from './calculateBreakdown';
import { createFigureRules } from './figureRules';
import type { FigureSource } from './figureSource';
import { type ReceiptSelection, selectReceipts } from './selectReceipts';
import { type MileageTotals, sumMileage } from './sumMileage';
import { type ResultTotals, sumResult } from './sumResult';
import { sumVatByRate, type VatTotal } from './sumVatByRate';

export interface Totals extends ResultTotals, ReceiptSelection {
  /** The currency of every amount except the mileage allowance. */
  currency: CurrencyCode;
  /** The business without VAT and VAT settlements. Null unless it is in scope and charges VAT. */
  resultWithoutVat: Balance | null;
  /** Deposits and loan principal. */
  outsideResult: Balance;
  /** `income` was withheld by the user's clients, `expenses` by the user. */
  withholding: Balance;
  vat: Record<VatType, VatTotal>;
  /** The VAT on purchases to show where there is room for one figure. */
  paidVatType: 'input' | 'other';
  /** Collected minus input VAT. Null wherever `resultWithoutVat` is. */
  vatPayable: MinorUnits | null;
  /** Receipts of which either the payment or the VAT falls in the period, but not both. */
  vatInOtherPeriodCount: number;
  /** Never part of a result. */
  mileage: MileageTotals;
}

function sumField(
  breakdowns: readonly ReceiptBreakdown[],
  field: 'amountWithoutVat' | 'outsideResultAmount' | 'withholdingAmount',
): Balance {
  const balance = createBalance();
  for (const breakdown of breakdowns) {
    const amount = breakdown[field];
    if (amount !== null) addToBalance(balance, breakdown.receipt.direction, amount);
  }
  return balance;
}

/** Calculates every figure that a screen or an export shows. docs/figures.md gives the rules. */
export function calculateTotals(source: FigureSource, scope: FigureScope): Totals {
  const rules = createFigureRules(source.taxSettings, scope);
  const selection = selectReceipts(source.receipts, rules);
  const { breakdowns } = selection;
  const vat = sumVatByRate(breakdowns);

  return {
    ...selection,
    ...sumResult(breakdowns),
    currency: rules.baseCurrency,
    resultWithoutVat: rules.chargesVat ? sumField(breakdowns, 'amountWithoutVat') : null,
    outsideResult: sumField(breakdowns, 'outsideResultAmount'),
    withholding: sumField(breakdowns, 'withholdingAmount'),
    vat,
    paidVatType: rules.deductsInputVat ? 'input' : 'other',
    vatPayable: rules.chargesVat ? vat.collected.vatAmount - vat.input.vatAmount : null,
    vatInOtherPeriodCount: breakdowns.filter((breakdown) => breakdown.hasVatInOtherPeriod).length,
    mileage: sumMileage(source, rules),
  };
}
