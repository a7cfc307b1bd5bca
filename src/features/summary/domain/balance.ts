import type { MinorUnits } from '@/core/money';
import type { Direction } from '@/core/records/fields';

export interface Balance {
  income: MinorUnits;
  expenses: MinorUnits;
  /** `income` minus `expenses`. */
  net: MinorUnits;
  receiptCount: number;
}

export function createBalance(): Balance {
  return { income: 0, expenses: 0, net: 0, receiptCount: 0 };
}

export function addToBalance(balance: Balance, direction: Direction, amount: MinorUnits): void {
  if (direction === 'income') balance.income += amount;
  else balance.expenses += amount;
  balance.net = balance.income - balance.expenses;
  balance.receiptCount += 1;
}
