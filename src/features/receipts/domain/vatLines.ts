import sumBy from 'lodash/sumBy';

import { calculateIncludedVat, type MinorUnits } from '@/core/money';
import type { Receipt, VatLine } from '@/core/records/receipt';

/** Cash registers round per item, so printed VAT can differ from the VAT of the line's total. */
const MIN_VAT_TOLERANCE: MinorUnits = 2;
const RELATIVE_VAT_TOLERANCE = 0.005;
/** Cash rounding lowers the total, but not the VAT lines. */
const CASH_ROUNDING_TOLERANCE: MinorUnits = 5;

export type VatWarning =
  | { kind: 'rateMismatch'; lineIndex: number; expectedVatAmount: MinorUnits }
  | { kind: 'oppositeSign' }
  | { kind: 'exceedsTotal' };

/** Returns the amount that the VAT lines divide up: the printed total plus any withholding. */
export function getVatLinesTotal(
  amounts: Pick<Receipt, 'grossAmount' | 'withholdingAmount'>,
): MinorUnits {
  return (amounts.grossAmount ?? 0) + (amounts.withholdingAmount ?? 0);
}

export function sumVatAmounts(vatLines: readonly VatLine[]): MinorUnits {
  return vatLines.reduce((sum, line) => sum + line.vatAmount, 0);
}

/** Call after a change to the line's rate or gross amount. A tax without a rate stays as entered. */
export function recalculateVatLine(line: VatLine): VatLine {
  if (line.vatRate === null) return line;
  return { ...line, vatAmount: calculateIncludedVat(line.grossAmount, line.vatRate) };
}

/** Returns the part of `total` that `vatLines` do not cover, or zero if they exceed it. */
export function calculateRemainder(vatLines: readonly VatLine[], total: MinorUnits): MinorUnits {
  const remainder = total - sumBy(vatLines, (line) => line.grossAmount);
  return Math.sign(remainder) === Math.sign(total) ? remainder : 0;
}

export function isVatAmountPlausible(line: VatLine): boolean {
  const expectedVatAmount = recalculateVatLine(line).vatAmount;
  const relativeTolerance = Math.abs(expectedVatAmount) * RELATIVE_VAT_TOLERANCE;
  const difference = Math.abs(line.vatAmount - expectedVatAmount);
  return difference <= Math.max(MIN_VAT_TOLERANCE, relativeTolerance);
}

/** Returns the first implausible value. A warning never prevents saving. */
export function findVatWarning(vatLines: readonly VatLine[], total: MinorUnits): VatWarning | null {
  for (const [lineIndex, line] of vatLines.entries()) {
    if (!isVatAmountPlausible(line)) {
      const expectedVatAmount = recalculateVatLine(line).vatAmount;
      return { kind: 'rateMismatch', lineIndex, expectedVatAmount };
    }
  }

  const grossSum = sumBy(vatLines, (line) => line.grossAmount);
  if (grossSum * total < 0) return { kind: 'oppositeSign' };

  const sums = [grossSum, sumVatAmounts(vatLines)];
  const maxSum = Math.abs(total) + CASH_ROUNDING_TOLERANCE;
  return sums.some((sum) => Math.abs(sum) > maxSum) ? { kind: 'exceedsTotal' } : null;
}
