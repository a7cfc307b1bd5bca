import type { Figure, FigureQuery } from '@/core/figureQuery';
import type { MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import { sumVatAmounts } from '@/features/receipts/domain/vatLines';

import type { ReceiptBreakdown } from './calculateBreakdown';
import { createFigureRules } from './figureRules';
import type { FigureSource } from './figureSource';
import { type ReceiptSelection, selectReceipts } from './selectReceipts';
import { getVatRateKey } from './sumVatByRate';

export interface FigureReceipt {
  receipt: Receipt;
  /** What the receipt adds to the figure, in the base currency. Null if it adds no amount. */
  amount: MinorUnits | null;
}

function matchesFilter<TValue>(value: TValue, filter: TValue | undefined): boolean {
  return filter === undefined || value === filter;
}

function listContributions(
  breakdowns: readonly ReceiptBreakdown[],
  getAmount: (breakdown: ReceiptBreakdown) => MinorUnits | null,
): FigureReceipt[] {
  return breakdowns
    .map((breakdown) => ({ receipt: breakdown.receipt, amount: getAmount(breakdown) }))
    .filter(({ amount }) => amount !== null);
}

function omitAmount({ receipt }: { receipt: Receipt }): FigureReceipt {
  return { receipt, amount: null };
}

function getVatAmount(
  breakdown: ReceiptBreakdown,
  { vatType, vatRate }: Extract<Figure, { type: 'vat' }>,
): MinorUnits | null {
  const lines = breakdown.vatLines[vatType].filter(
    (line) => vatRate === undefined || getVatRateKey(line.vatRate) === getVatRateKey(vatRate),
  );
  return lines.length === 0 ? null : sumVatAmounts(lines);
}

function listByFigure(selection: ReceiptSelection, figure: Figure): FigureReceipt[] {
  const { breakdowns, excludedReceipts, inboxReceipts } = selection;
  switch (figure.type) {
    case 'result':
      return listContributions(breakdowns, ({ category, amount }) =>
        matchesFilter(category?.id ?? null, figure.category) ? amount : null,
      );
    case 'resultWithoutVat':
      return listContributions(breakdowns, (breakdown) => breakdown.amountWithoutVat);
    case 'outsideResult':
      return listContributions(breakdowns, (breakdown) => breakdown.outsideResultAmount);
    case 'withholding':
      return listContributions(breakdowns, (breakdown) => breakdown.withholdingAmount);
    case 'vat':
      return listContributions(breakdowns, (breakdown) => getVatAmount(breakdown, figure));
    case 'vatInOtherPeriod':
      return breakdowns.filter((breakdown) => breakdown.hasVatInOtherPeriod).map(omitAmount);
    case 'excluded':
      return excludedReceipts.map(omitAmount);
    case 'inbox':
      return inboxReceipts.map((receipt) => ({ receipt, amount: null }));
  }
}

/** Returns what the folders hold for the period, including receipts that no result counts. */
export function listFiledReceipts(selection: ReceiptSelection): FigureReceipt[] {
  const paidReceipts = selection.breakdowns
    .filter(({ resultDate }) => resultDate !== null)
    .map(({ receipt, amount }) => ({ receipt, amount }));
  return [...paidReceipts, ...selection.excludedReceipts.map(omitAmount)];
}

/** Returns the receipts behind one figure of `calculateTotals`, unsorted. */
export function listFigureReceipts(source: FigureSource, query: FigureQuery): FigureReceipt[] {
  const { figure } = query;
  const selection = selectReceipts(source.receipts, createFigureRules(source.taxSettings, query));
  const direction = 'direction' in figure ? figure.direction : undefined;
  return listByFigure(selection, figure).filter(({ receipt }) =>
    matchesFilter(receipt.direction, direction),
  );
}
