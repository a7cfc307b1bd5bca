import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

/** Tills round per item or per rate, so printed VAT can differ from the formula by this much. */
export const ROUNDING_TOLERANCE: MinorUnits = 1;
/** The additional difference that many rounded items add up to, as a fraction of the VAT. */
const RELATIVE_TOLERANCE = 0.001;

/** Only compares, so floating point suffices. Stored amounts come from `calculateIncludedVat`. */
export function isVatOfGross(
  vatAmount: MinorUnits,
  grossAmount: MinorUnits,
  vatRate: DecimalString,
): boolean {
  const expectedVat = Math.round((grossAmount * Number(vatRate)) / (100 + Number(vatRate)));
  const tolerance = ROUNDING_TOLERANCE + expectedVat * RELATIVE_TOLERANCE;
  return vatAmount > 0 && expectedVat > 0 && Math.abs(vatAmount - expectedVat) <= tolerance;
}

export function sumGrossAmounts(vatLines: readonly VatLine[]): MinorUnits {
  return sumBy(vatLines, ({ grossAmount }) => grossAmount);
}

export function sumVatLines(vatLines: readonly VatLine[], vatRate: DecimalString | null): VatLine {
  return {
    vatRate,
    grossAmount: sumGrossAmounts(vatLines),
    vatAmount: sumBy(vatLines, ({ vatAmount }) => vatAmount),
  };
}

/** Returns one line per rate, in the order of first occurrence. */
export function mergeByRate(vatLines: readonly VatLine[]): VatLine[] {
  const linesByRate = groupBy(vatLines, ({ vatRate }) => vatRate);
  const vatRates = uniq(vatLines.map(({ vatRate }) => vatRate));
  return vatRates.map((vatRate) => sumVatLines(linesByRate[String(vatRate)] ?? [], vatRate));
}

export function negateVatLine<Line extends VatLine>(line: Line): Line {
  // Subtracting from zero never gives -0.
  return { ...line, grossAmount: 0 - line.grossAmount, vatAmount: 0 - line.vatAmount };
}
