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
  /** Deposits, loans, reserves and income tax payments. */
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

function sumOtherBalances(
  breakdowns: readonly ReceiptBreakdown[],
): Record<'resultWithoutVat' | 'outsideResult' | 'withholding', Balance> {
  const resultWithoutVat = createBalance();
  const outsideResult = createBalance();
  const withholding = createBalance();
  for (const { receipt, amountWithoutVat, outsideResultAmount, withholdingAmount } of breakdowns) {
    const { direction } = receipt;
    if (amountWithoutVat !== null) addToBalance(resultWithoutVat, direction, amountWithoutVat);
    if (outsideResultAmount !== null) addToBalance(outsideResult, direction, outsideResultAmount);
    if (withholdingAmount !== null) addToBalance(withholding, direction, withholdingAmount);
  }
  return { resultWithoutVat, outsideResult, withholding };
}

/** Calculates every figure that a screen or an export shows. docs/figures.md gives the rules. */
export function calculateTotals(source: FigureSource, scope: FigureScope): Totals {
  const rules = createFigureRules(source.taxSettings, scope);
  const selection = selectReceipts(source.receipts, rules);
  const { breakdowns } = selection;
  const vat = sumVatByRate(breakdowns);
  const { resultWithoutVat, outsideResult, withholding } = sumOtherBalances(breakdowns);

  return {
    ...selection,
    ...sumResult(breakdowns),
    currency: rules.baseCurrency,
    resultWithoutVat: rules.chargesVat ? resultWithoutVat : null,
    outsideResult,
    withholding,
    vat,
    paidVatType: rules.hasInputVatDeduction ? 'input' : 'other',
    vatPayable: rules.chargesVat ? vat.collected.vatAmount - vat.input.vatAmount : null,
    vatInOtherPeriodCount: breakdowns.filter((breakdown) => breakdown.hasVatInOtherPeriod).length,
    mileage: sumMileage(source, rules),
  };
}
