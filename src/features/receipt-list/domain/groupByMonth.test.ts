import type { Receipt } from '@/core/records/receipt';
import { createReceipt } from '@test/factories/records';

import { groupByMonth, type ReceiptEntry } from './groupByMonth';

function createEntry(values: Partial<Receipt>, amount: number | null = 1000): ReceiptEntry {
  return { receipt: createReceipt(values), amount };
}

describe('groupByMonth', () => {
  it('lists undated receipts first, then the latest month and day', () => {
    const items = groupByMonth([
      createEntry({ id: 'december', date: '2025-12-31' }),
      createEntry({ id: 'earlyMarch', date: '2026-03-01' }),
      createEntry({ id: 'noDate', date: null }),
      createEntry({ id: 'lateMarch', date: '2026-03-31' }),
    ]);

    expect(items.map(({ key }) => key)).toEqual([
      ...['undated', 'noDate'],
      ...['2026-03', 'lateMarch', 'earlyMarch'],
      ...['2025-12', 'december'],
    ]);
  });

  it('totals a month as income minus expenses', () => {
    const entries = [createEntry({ direction: 'income' }, 5000), createEntry({}, 1200)];

    expect(groupByMonth(entries)[0]).toMatchObject({ total: 3800 });
  });

  it('has no total for a month whose entries add no amount', () => {
    expect(groupByMonth([createEntry({}, null)])[0]).toMatchObject({ total: null });
  });

  it('takes the month from getDate', () => {
    const entry = createEntry({ date: '2025-12-20', paymentDate: '2026-01-15' });

    const [month] = groupByMonth([entry], (receipt) => receipt.paymentDate);

    expect(month).toMatchObject({ startDate: '2026-01-01' });
  });

  it('marks the first and the last entry of a month', () => {
    expect(groupByMonth([createEntry({}), createEntry({})]).slice(1)).toMatchObject([
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
    ]);
  });
});
