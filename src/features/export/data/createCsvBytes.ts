import chunk from 'lodash/chunk';

import type { TaskControl } from '@/core/taskControl';

import { runStage } from './exportProgress';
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
  control: TaskControl<number>,
): Promise<Uint8Array> {
  const parts = [formatCsvHeader(columns, dialect)];
  await runStage(chunk(items, ROWS_PER_STEP), control, (batch) => {
    parts.push(formatCsvRows(batch, columns, dialect));
  });
  return new TextEncoder().encode(parts.join(''));
}
