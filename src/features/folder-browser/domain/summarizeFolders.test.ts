import type { Receipt } from '@/core/records/receipt';
import { createFigureSource } from '@test/factories/figures';
import { createFiledReceipt, createFolder } from '@test/factories/records';

import { type AreaSummary, summarizeFolders } from './summarizeFolders';

const expenseFolder = createFolder({ sortIndex: 0 });
const incomeFolder = createFolder({ sortIndex: 1 });

function summarizeBusinessArea(receipts: Receipt[]): AreaSummary | undefined {
  const source = createFigureSource({ receipts, folders: [expenseFolder, incomeFolder] });
  return summarizeFolders(source, 2026)[0];
}

describe('summarizeFolders', () => {
  it('counts only the receipts of the year', () => {
    const summary = summarizeBusinessArea([
      createFiledReceipt(expenseFolder, { date: '2026-01-01', grossAmount: 1000 }),
      createFiledReceipt(expenseFolder, { date: '2025-12-31' }),
    ]);

    expect(summary?.folders[0]).toMatchObject({ total: -1000, receiptCount: 1 });
  });

  it('reports a receipt without a rate as excluded', () => {
    const summary = summarizeBusinessArea([createFiledReceipt(expenseFolder, { currency: 'USD' })]);

    expect(summary?.folders[0]).toMatchObject({ total: 0, receiptCount: 1, excludedCount: 1 });
  });

  it('includes the private share of a business receipt', () => {
    const summary = summarizeBusinessArea([
      createFiledReceipt(expenseFolder, { grossAmount: 5950, businessSharePercent: 60 }),
    ]);

    expect(summary?.folders[0]?.total).toBe(-5950);
  });

  it('totals an area over its folders', () => {
    const summary = summarizeBusinessArea([
      createFiledReceipt(expenseFolder, { grossAmount: 1000 }),
      createFiledReceipt(incomeFolder, { grossAmount: 5000, direction: 'income' }),
    ]);

    expect(summary?.total).toBe(4000);
  });
});
