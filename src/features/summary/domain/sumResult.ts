import orderBy from 'lodash/orderBy';
import times from 'lodash/times';

import { getMonthIndex } from '@/core/calendarDate';
import { getOrCreate } from '@/core/getOrCreate';
import type { MinorUnits } from '@/core/money';
import type { Direction } from '@/core/records/fields';
import type { Category } from '@/features/tax/domain/categories';

import { addToBalance, type Balance, createBalance } from './balance';
import type { ReceiptBreakdown } from './calculateBreakdown';
import { MONTHS_PER_YEAR } from './period';

interface CategoryTotal {
  /** Null for receipts with no category or an unknown one. */
  category: Category | null;
  amount: MinorUnits;
  receiptCount: number;
}

/** Income and expenses including VAT. Months, folders and categories each add up to `result`. */
export interface ResultTotals {
  result: Balance;
  /** January to December. Months outside the period are zero. */
  months: Balance[];
  /** By folder id. A folder with no counted receipt has no entry. */
  folders: ReadonlyMap<string | null, Balance>;
  /** The largest amount first. */
  categories: Record<Direction, CategoryTotal[]>;
}

type CategoryTotals = Map<Category | null, CategoryTotal>;

function createCategoryTotal(category: Category | null): CategoryTotal {
  return { category, amount: 0, receiptCount: 0 };
}

function sortByAmount(totals: CategoryTotals): CategoryTotal[] {
  return orderBy([...totals.values()], 'amount', 'desc');
}

export function sumResult(breakdowns: readonly ReceiptBreakdown[]): ResultTotals {
  const result = createBalance();
  const months = new Map<number, Balance>();
  const folders = new Map<string | null, Balance>();
  const categories: Record<Direction, CategoryTotals> = { income: new Map(), expense: new Map() };

  for (const { receipt, category, resultDate, amount } of breakdowns) {
    if (amount === null || resultDate === null) continue;
    const { direction, folderId } = receipt;
    addToBalance(result, direction, amount);
    addToBalance(getOrCreate(months, getMonthIndex(resultDate), createBalance), direction, amount);
    addToBalance(getOrCreate(folders, folderId, createBalance), direction, amount);

    const categoryTotal = getOrCreate(categories[direction], category, createCategoryTotal);
    categoryTotal.amount += amount;
    categoryTotal.receiptCount += 1;
  }

  return {
    result,
    months: times(MONTHS_PER_YEAR, (monthIndex) => months.get(monthIndex) ?? createBalance()),
    folders,
    categories: {
      income: sortByAmount(categories.income),
      expense: sortByAmount(categories.expense),
    },
  };
}
