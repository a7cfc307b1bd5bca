import { calculateRemainder, findVatWarning, getVatLinesTotal } from './vatLines';

const line = { vatRate: '19', grossAmount: 2380, vatAmount: 380 };

describe('calculateRemainder', () => {
  it('returns the part of the total that no line covers', () => {
    expect(calculateRemainder([line], 5590)).toBe(3210);
  });

  it('returns zero if the lines exceed the total', () => {
    expect(calculateRemainder([line], 1000)).toBe(0);
  });
});

describe('findVatWarning', () => {
  it('reports VAT that does not fit its rate', () => {
    expect(findVatWarning([{ ...line, vatAmount: 880 }], 2380)).toEqual({
      kind: 'rateMismatch',
      lineIndex: 0,
      expectedVatAmount: 380,
    });
  });

  it('accepts a rounding difference', () => {
    expect(findVatWarning([{ ...line, vatAmount: 382 }], 2380)).toBeNull();
  });

  it('reports lines above the total', () => {
    expect(findVatWarning([line], 1000)).toEqual({ kind: 'exceedsTotal' });
  });

  it('reports positive lines in a refund', () => {
    expect(findVatWarning([line], -2380)).toEqual({ kind: 'oppositeSign' });
  });

  it('accepts lines that include the withholding', () => {
    const total = getVatLinesTotal({ grossAmount: 2080, withholdingAmount: 300 });

    expect(findVatWarning([line], total)).toBeNull();
  });
});
