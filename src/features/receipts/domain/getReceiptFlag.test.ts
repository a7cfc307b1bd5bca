import type { Receipt } from '@/core/records/receipt';
import { createReceipt } from '@test/factories/records';

import { getReceiptFlag } from './getReceiptFlag';

describe('getReceiptFlag', () => {
  it.each<[Partial<Receipt>, string | null]>([
    [{}, null],
    [{ recognitionStatus: 'pending', date: null }, 'recognizing'],
    [{ recognitionStatus: 'failed', date: null }, 'recognitionFailed'],
    [{ date: null }, 'incomplete'],
    [{ grossAmount: null, currency: 'USD' }, 'incomplete'],
    [{ currency: 'USD', needsReview: true }, 'rateMissing'],
    [{ needsReview: true }, 'needsReview'],
  ])('flags %j as %s', (values, expectedFlag) => {
    expect(getReceiptFlag(createReceipt(values), 'EUR')).toBe(expectedFlag);
  });

  it('does not flag a failed recognition once the values are entered', () => {
    expect(getReceiptFlag(createReceipt({ recognitionStatus: 'failed' }), 'EUR')).toBeNull();
  });

  it('ranks a duplicate above missing values', () => {
    expect(getReceiptFlag(createReceipt({ date: null }), 'EUR', true)).toBe('duplicate');
  });
});
