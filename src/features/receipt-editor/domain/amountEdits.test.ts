import { createReceiptFormValues, ENGLISH_NOTATION } from '@test/factories/createReceiptFormValues';

import { changeCurrency, toggleRefund } from './amountEdits';

describe('changeCurrency', () => {
  it.each([
    ['USD', '1500.00'],
    ['JPY', '1500'],
  ])('keeps the printed number in %s', (currency, expected) => {
    const values = createReceiptFormValues({ grossAmount: 150000 });

    expect(changeCurrency(values, currency, ENGLISH_NOTATION).grossAmount).toBe(expected);
  });

  it('clears a manual rate', () => {
    const values = { ...createReceiptFormValues({ currency: 'USD' }), manualRate: '1.08' };

    expect(changeCurrency(values, 'GBP', ENGLISH_NOTATION).manualRate).toBe('');
  });
});

describe('toggleRefund', () => {
  it.each([
    [2380, '-23.80'],
    [-2380, '23.80'],
    [null, '-'],
  ])('converts the total %s to %s', (grossAmount, expected) => {
    expect(toggleRefund(createReceiptFormValues({ grossAmount })).grossAmount).toBe(expected);
  });
});
