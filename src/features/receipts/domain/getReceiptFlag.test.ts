import type { Receipt } from '@/core/records/receipt';
import { createReceipt } from '@test/factories/records';

import { getReceiptFlag } from './getReceiptFlag';

const CONDITIONS = { baseCurrency: 'EUR', isRecognizing: false, isDuplicate: false };

describe('getReceiptFlag', () => {
  it.each<[Partial<Receipt>, string | null]>([
    [{}, null],
    [{ recognitionStatus: 'pending', date: null }, 'unrecognized'],
    [{ recognitionStatus: 'failed', date: null }, 'unrecognized'],
    [{ date: null }, 'incomplete'],
    [{ grossAmount: null, currency: 'USD' }, 'incomplete'],
    [{ currency: 'USD', needsReview: true }, 'rateMissing'],
    [{ needsReview: true }, 'needsReview'],
  ])('flags %j as %s', (values, expectedFlag) => {
    expect(getReceiptFlag(createReceipt(values), CONDITIONS)).toBe(expectedFlag);
  });

  it.each(['failed', 'pending'] as const)(
    'does not flag a %s recognition once the values are entered',
    (recognitionStatus) => {
      expect(getReceiptFlag(createReceipt({ recognitionStatus }), CONDITIONS)).toBeNull();
    },
  );

  it('ranks a running recognition above a duplicate', () => {
    const conditions = { ...CONDITIONS, isRecognizing: true, isDuplicate: true };

    expect(getReceiptFlag(createReceipt(), conditions)).toBe('recognizing');
  });

  it('ranks a duplicate above missing values', () => {
    expect(
      getReceiptFlag(createReceipt({ date: null }), { ...CONDITIONS, isDuplicate: true }),
    ).toBe('duplicate');
  });
});
