import { calculateIncludedVat, convertToBaseCurrency, convertToMajorUnits } from './money';

describe('calculateIncludedVat', () => {
  it.each([
    [2380, '19', 380],
    [1070, '7', 70],
    [1075, '7.5', 75],
    [-3570, '19', -570],
    [-100, '0', 0],
  ])('finds the VAT in %i at %s percent', (grossAmount, vatRate, expectedAmount) => {
    expect(calculateIncludedVat(grossAmount, vatRate)).toBe(expectedAmount);
  });

  it('rounds half a cent up', () => {
    expect(calculateIncludedVat(3, '20')).toBe(1);
  });
});

describe('convertToMajorUnits', () => {
  it.each([
    ['EUR', '23.80'],
    ['JPY', '2380'],
    ['KWD', '2.380'],
  ])('uses the fraction digits of %s', (currency, expectedText) => {
    expect(convertToMajorUnits(2380, currency)).toBe(expectedText);
  });
});

describe('convertToBaseCurrency', () => {
  it('divides the amount by the rate', () => {
    const conversion = { currency: 'USD', baseCurrency: 'EUR', rate: '1.08' };

    expect(convertToBaseCurrency(10_800, conversion)).toBe(10_000);
  });

  it('converts between currencies with different fraction digits', () => {
    const conversion = { currency: 'JPY', baseCurrency: 'EUR', rate: '160' };

    expect(convertToBaseCurrency(2000, conversion)).toBe(1250);
  });
});
