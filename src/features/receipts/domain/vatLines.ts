import sumBy from 'lodash/sumBy';

import { calculateIncludedVat, type DecimalString, type MinorUnits } from '@/core/money';
import type { Receipt, VatLine } from '@/core/records/receipt';

/** Tills round per item, so printed VAT can differ slightly from the VAT of the line's total. */
const MIN_VAT_TOLERANCE: MinorUnits = 2;
const RELATIVE_VAT_TOLERANCE = 0.005;
/** Cash rounding lowers the total, but not the VAT lines. */
const CASH_ROUNDING_TOLERANCE: MinorUnits = 5;

export type VatWarning =
  | { kind: 'rateMismatch'; lineIndex: number; expectedVatAmount: MinorUnits }
  | { kind: 'exceedsTotal' };

/** Returns the amount that the VAT lines divide up: the printed total plus any withholding. */
export function getVatLinesTotal(
  amounts: Pick<Receipt, 'grossAmount' | 'withholdingAmount'>,
): MinorUnits {
  return (amounts.grossAmount ?? 0) + (amounts.withholdingAmount ?? 0);
}

export function sumVatAmounts(vatLines: readonly VatLine[]): MinorUnits {
  return sumBy(vatLines, (line) => line.vatAmount);
}

/** Call after a change to the line's rate or gross amount. A tax without a rate stays as entered. */
export function recalculateVatLine(line: VatLine): VatLine {
  if (line.vatRate === null) return line;
  return { ...line, vatAmount: calculateIncludedVat(line.grossAmount, line.vatRate) };
}

/** Returns a line for the part of `total` that has no line yet, at the first unused rate. */
export function createNextVatLine(
  vatLines: readonly VatLine[],
  total: MinorUnits,
  vatRates: readonly DecimalString[],
): VatLine {
  const vatRate = vatRates.find((rate) => vatLines.every((line) => line.vatRate !== rate)) ?? null;
  const remainder = total - sumBy(vatLines, (line) => line.grossAmount);
  const grossAmount = Math.sign(remainder) === Math.sign(total) ? remainder : 0;
  return recalculateVatLine({ vatRate, grossAmount, vatAmount: 0 });
}

/** A single line that covered `previousTotal` follows the new total. Other lines stay as printed. */
export function adjustVatLinesToTotal(
  vatLines: VatLine[],
  previousTotal: MinorUnits,
  total: MinorUnits,
): VatLine[] {
  const coversTotal = vatLines.length === 1 && vatLines[0]?.grossAmount === previousTotal;
  if (!coversTotal || total === previousTotal) return vatLines;
  return vatLines.map((line) => recalculateVatLine({ ...line, grossAmount: total }));
}

/** Returns the first implausible value. A warning never prevents saving. */
export function findVatWarning(vatLines: readonly VatLine[], total: MinorUnits): VatWarning | null {
  for (const [lineIndex, line] of vatLines.entries()) {
    const expectedVatAmount = recalculateVatLine(line).vatAmount;
    const relativeTolerance = Math.abs(expectedVatAmount) * RELATIVE_VAT_TOLERANCE;
    const difference = Math.abs(line.vatAmount - expectedVatAmount);
    if (difference > Math.max(MIN_VAT_TOLERANCE, relativeTolerance)) {
      return { kind: 'rateMismatch', lineIndex, expectedVatAmount };
    }
  }

  const sums = [sumBy(vatLines, (line) => line.grossAmount), sumVatAmounts(vatLines)];
  const maxSum = Math.abs(total) + CASH_ROUNDING_TOLERANCE;
  return sums.some((sum) => Math.abs(sum) > maxSum) ? { kind: 'exceedsTotal' } : null;
}
