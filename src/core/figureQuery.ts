import type { DecimalString } from './money';
import type { Area, Direction } from './records/fields';

export const QUARTERS = [1, 2, 3, 4] as const;
export type Quarter = (typeof QUARTERS)[number];

/** `yearToDate` runs from January to the end of `quarter`. `monthIndex` is 0 for January. */
export type Period =
  | { type: 'year'; year: number }
  | { type: 'quarter' | 'yearToDate'; year: number; quarter: Quarter }
  | { type: 'month'; year: number; monthIndex: number };

export type AreaFilter = Area | 'overall';

/** The records that a set of totals covers. */
export interface FigureScope {
  period: Period;
  area: AreaFilter;
  /** Absent for all folders. */
  folderIds?: readonly string[];
}

/** `collected` is VAT on income, `input` is deductible VAT on expenses, `other` is the rest. */
export type VatType = 'collected' | 'input' | 'other';

export type ExclusionReason = 'dateMissing' | 'amountMissing' | 'rateMissing';

/** An absent filter matches every value; `null` matches "no category" or "no rate". */
export type Figure =
  | { type: 'result'; direction?: Direction; category?: string | null }
  | { type: 'resultWithoutVat'; direction?: Direction }
  | { type: 'outsideResult'; direction?: Direction }
  | { type: 'withholding'; direction?: Direction }
  | { type: 'vat'; vatType: VatType; vatRate?: DecimalString | null }
  | { type: 'vatInOtherPeriod' }
  | { type: 'excluded' }
  | { type: 'inbox' };

/** Identifies one figure, and so the receipts behind it. Serializable, as a route parameter. */
export interface FigureQuery extends FigureScope {
  figure: Figure;
}

/** Why a receipt of any year needs user action. */
export type AttentionReason = 'inbox' | 'needsReview' | 'rateMissing' | 'incomplete';
