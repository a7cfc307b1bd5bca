import { parseAmountInput, parseDecimalInput } from './numberInput';

describe.each(['.', ',', ' '])('parseAmountInput with group separator "%s"', (groupSeparator) => {
  it.each([
    ['7,45', 745],
    ['7.45', 745],
    ['7', 700],
    ['7,', 700],
    [',5', 50],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1\u00a0234,56', 123_456],
    ['1’234.56', 123_456],
    ['1.234.567', 123_456_700],
    ['−35,70', -3570],
    ['-€8.79', -879],
    [' 12,50 € ', 1250],
    ['12.50 eur', 1250],
    ['780,-', 78_000],
    ['0,00', 0],
  ])('reads %s', (text, expectedAmount) => {
    expect(parseAmountInput(text, 'EUR', groupSeparator)).toBe(expectedAmount);
  });

  it.each(['', '-', 'abc', '1e5', '1,2,3', '12 50', '1.23,4', '0.125', '9'.repeat(13)])(
    'rejects "%s"',
    (text) => {
      expect(parseAmountInput(text, 'EUR', groupSeparator)).toBeNull();
    },
  );
});

describe('parseAmountInput', () => {
  it('reads three digits after the group separator as thousands', () => {
    expect(parseAmountInput('1.234', 'EUR', '.')).toBe(123_400);
  });

  it('rejects three digits after the decimal mark', () => {
    expect(parseAmountInput('1.234', 'EUR', ',')).toBeNull();
  });

  it('rejects three digits after the decimal mark that end in zeros', () => {
    expect(parseAmountInput('1.200', 'EUR', ',')).toBeNull();
  });

  it('rejects a fraction of a zero-decimal currency', () => {
    expect(parseAmountInput('100.5', 'JPY', ',')).toBeNull();
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['1,08', '1.08'],
    ['1.085', '1.085'],
    ['1,085', '1.085'],
    ['0,655', '0.655'],
  ])('reads the only separator in %s as the decimal mark', (text, expectedValue) => {
    expect(parseDecimalInput(text)).toBe(expectedValue);
  });
});
