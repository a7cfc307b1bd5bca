import type { CurrencyCode } from '@/core/currencies';
import { convertToMajorUnits, type DecimalString, type MinorUnits } from '@/core/money';

import type { CsvColumn } from './formatCsv';

export function createCsvColumn<TItem>(
  title: string,
  type: CsvColumn<TItem>['type'],
  getValue: CsvColumn<TItem>['getValue'],
): CsvColumn<TItem> {
  return { title, type, getValue };
}

export function formatCsvAmount(
  amount: MinorUnits | null,
  currency: CurrencyCode,
): DecimalString | null {
  return amount === null ? null : convertToMajorUnits(amount, currency);
}
