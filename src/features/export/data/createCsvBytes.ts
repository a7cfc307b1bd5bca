import chunk from 'lodash/chunk';

import { type FractionControl, runStepsWithProgress } from '@/core/taskControl';

import type { CsvDialect } from '../domain/csv/csvDialects';
import { type CsvColumn, formatCsvHeader, formatCsvRows } from '../domain/csv/formatCsv';

const ROWS_PER_STEP = 25;

interface CsvFile<TItem> {
  items: readonly TItem[];
  columns: readonly CsvColumn<TItem>[];
  dialect: CsvDialect;
}

export async function createCsvBytes<TItem>(
  { items, columns, dialect }: CsvFile<TItem>,
  control: FractionControl,
): Promise<Uint8Array> {
  const parts = [formatCsvHeader(columns, dialect)];
  await runStepsWithProgress(chunk(items, ROWS_PER_STEP), control, (batch) => {
    parts.push(formatCsvRows(batch, columns, dialect));
  });
  return new TextEncoder().encode(parts.join(''));
}
