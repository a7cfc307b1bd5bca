import {
  adjustVatLinesToTotal,
  createNextVatLine,
  findVatWarning,
  getVatLinesTotal,
} from './vatLines';

const line = { vatRate: '19', grossAmount: 2380, vatAmount: 380 };

describe('createNextVatLine', () => {
  it('covers the rest of the total at the first unused rate', () => {
    expect(createNextVatLine([line], 5590, ['19', '7'])).toEqual({
      vatRate: '7',
      grossAmount: 3210,
      vatAmount: 210,
    });
  });

  it('has negative VAT for a refund', () => {
    expect(createNextVatLine([], -3570, ['19']).vatAmount).toBe(-570);
  });

  it('has no rate in a country without VAT rates', () => {
    expect(createNextVatLine([], 4860, [])).toEqual({
      vatRate: null,
      grossAmount: 4860,
      vatAmount: 0,
    });
  });
});

describe('adjustVatLinesToTotal', () => {
  it('recalculates a line that covered the whole total', () => {
    expect(adjustVatLinesToTotal([line], 2380, 11900)).toEqual([
      { vatRate: '19', grossAmount: 11900, vatAmount: 1900 },
    ]);
  });

  it('keeps a line that covered a part of the total', () => {
    expect(adjustVatLinesToTotal([line], 3880, 3980)).toEqual([line]);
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

  it('accepts lines that include the withholding', () => {
    const total = getVatLinesTotal({ grossAmount: 2080, withholdingAmount: 300 });

    expect(findVatWarning([line], total)).toBeNull();
  });
});
