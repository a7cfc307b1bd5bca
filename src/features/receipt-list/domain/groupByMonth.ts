import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';

import type { CalendarDate } from '@/core/calendarDate';
import type { MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import { compareByDate } from '@/features/receipts/domain/receiptLists';
import { applyDirectionSign } from '@/features/receipts/domain/signedAmounts';

/** Sorts after every `YYYY-MM`, so it is first in descending order. */
const UNDATED_KEY = 'undated';

export interface ReceiptEntry {
  receipt: Receipt;
  /** What the receipt adds to the list's total, in the base currency. Null if it adds nothing. */
  amount: MinorUnits | null;
}

export interface MonthItem {
  kind: 'month';
  key: string;
  /** Null for the receipts without a date. */
  startDate: CalendarDate | null;
  /** Income minus expenses. Null if no entry has an amount. */
  total: MinorUnits | null;
}

interface EntryItem extends ReceiptEntry {
  kind: 'entry';
  key: string;
  isFirst: boolean;
  isLast: boolean;
}

export type MonthlyListItem = MonthItem | EntryItem;

function createMonthItems(key: string, entries: readonly ReceiptEntry[]): MonthlyListItem[] {
  const signedAmounts = entries.flatMap(({ receipt, amount }) =>
    amount === null ? [] : applyDirectionSign(amount, receipt.direction),
  );
  const startDate = key === UNDATED_KEY ? null : `${key}-01`;
  const total = signedAmounts.length > 0 ? sum(signedAmounts) : null;
  const entryItems = [...entries]
    .sort((first, second) => compareByDate(first.receipt, second.receipt))
    .map(({ receipt, amount }, index): EntryItem => {
      const isLast = index === entries.length - 1;
      return { kind: 'entry', key: receipt.id, receipt, amount, isFirst: index === 0, isLast };
    });
  return [{ kind: 'month', key, startDate, total }, ...entryItems];
}

/** Returns each month followed by its entries: undated receipts first, then the latest month. */
export function groupByMonth(
  entries: readonly ReceiptEntry[],
  getDate: (receipt: Receipt) => CalendarDate | null = (receipt) => receipt.date,
): MonthlyListItem[] {
  const entriesByMonth = groupBy(
    entries,
    ({ receipt }) => getDate(receipt)?.slice(0, 7) ?? UNDATED_KEY,
  );
  return Object.entries(entriesByMonth)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? 1 : -1))
    .flatMap(([key, monthEntries]) => createMonthItems(key, monthEntries));
}
