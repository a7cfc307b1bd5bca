import { createReceipt } from '@test/factories/records';

import { applyRate } from './conversion';
import { sumReceipts } from './signedAmounts';

const dollarReceipt = createReceipt({ currency: 'USD', grossAmount: 10_800 });

describe('sumReceipts', () => {
  it('subtracts expenses from income', () => {
    const receipts = [
      createReceipt({ direction: 'income', grossAmount: 10_000 }),
      createReceipt({ direction: 'expense', grossAmount: 2380 }),
    ];

    expect(sumReceipts(receipts, 'EUR')).toEqual({ total: 7620, excludedCount: 0 });
  });

  it('uses the converted amount of a foreign receipt', () => {
    const receipt = applyRate(dollarReceipt, {
      baseCurrency: 'EUR',
      rate: '1.08',
      source: 'manual',
    });

    expect(sumReceipts([receipt], 'EUR').total).toBe(-10_000);
  });

  it('excludes receipts without an amount or a rate', () => {
    const receipts = [createReceipt({ grossAmount: null }), dollarReceipt];

    expect(sumReceipts(receipts, 'EUR')).toEqual({ total: 0, excludedCount: 2 });
  });
});
