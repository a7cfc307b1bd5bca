import { createReceipt } from '@test/factories/records';

import { applyRate, getBaseAmount } from './conversion';

describe('getBaseAmount', () => {
  const receipt = createReceipt({ currency: 'USD', grossAmount: 10800 });

  it('returns null for a foreign currency without a rate', () => {
    expect(getBaseAmount(receipt, 'EUR')).toBeNull();
  });

  it.each([
    ['EUR', 10000],
    ['USD', 10800],
    ['GBP', null],
  ])('with a rate to EUR and the base currency %s returns %p', (baseCurrency, expectedAmount) => {
    const convertedReceipt = applyRate(receipt, {
      baseCurrency: 'EUR',
      rate: '1.08',
      source: 'service',
    });

    expect(getBaseAmount(convertedReceipt, baseCurrency)).toBe(expectedAmount);
  });
});
