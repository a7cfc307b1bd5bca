import fc from 'fast-check';

import { convertToBaseCurrency, MAX_MINOR_UNITS } from '@/core/money';

import { createAmountConverter } from './createAmountConverter';

describe('createAmountConverter', () => {
  it.each([
    [14, 13],
    [-14, -13],
  ])('rounds the exact half of %i ÷ 1.12 away from zero', (amount, expectedAmount) => {
    const convertAmount = createAmountConverter({
      currency: 'USD',
      baseCurrency: 'EUR',
      rate: '1.12',
    });

    expect(convertAmount(amount)).toBe(expectedAmount);
  });

  it('agrees with decimal division', () => {
    const currencyArbitrary = fc.constantFrom('EUR', 'JPY', 'KWD');
    const rateArbitrary = fc.oneof(
      // These rates often give an exact half.
      fc.constantFrom('0.4', '1.12', '1.2', '2'),
      fc.integer({ min: 1, max: 99_999_999 }).map((digits) => (digits / 10_000).toFixed(4)),
    );
    const property = fc.property(
      fc.integer({ min: -MAX_MINOR_UNITS, max: MAX_MINOR_UNITS }),
      fc.record({
        currency: currencyArbitrary,
        baseCurrency: currencyArbitrary,
        rate: rateArbitrary,
      }),
      (amount, conversion) => {
        expect(createAmountConverter(conversion)(amount)).toBe(
          convertToBaseCurrency(amount, conversion),
        );
      },
    );

    fc.assert(property, { seed: 20260816, numRuns: 5000 });
  });
});
