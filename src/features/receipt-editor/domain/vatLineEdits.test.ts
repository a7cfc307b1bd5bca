import type { Receipt } from '@/core/records/receipt';
import { createReceiptFormValues, ENGLISH_NOTATION } from '@test/factories/createReceiptFormValues';

import { createAmountCodec } from './amountText';
import type { VatLineValues } from './receiptFormValues';
import { addVatLine, changeLineAmount, changeVatRate, recalculateVatLines } from './vatLineEdits';

const AMOUNT_CODEC = createAmountCodec('EUR', ENGLISH_NOTATION);
const PRINTED_LINE: VatLineValues = {
  vatRate: '19',
  grossAmount: '23.80',
  vatAmount: '3.80',
  isRemainder: false,
  isCalculated: false,
};

function recalculateLines(grossAmount: string, vatLines: VatLineValues[]): VatLineValues[] {
  const values = { ...createReceiptFormValues(), grossAmount, vatLines };
  return recalculateVatLines(values, ENGLISH_NOTATION).vatLines;
}

function createStoredLines(overrides: Partial<Receipt>): VatLineValues[] {
  const vatLines = [{ vatRate: '19', grossAmount: 2380, vatAmount: 380 }];
  return createReceiptFormValues({ vatLines, ...overrides }).vatLines;
}

describe('recalculateVatLines', () => {
  it('keeps printed VAT when the total changes', () => {
    const lines = createStoredLines({ fileHash: 'a'.repeat(64) });

    expect(recalculateLines('26', lines)).toMatchObject([
      { grossAmount: '26.00', vatAmount: '3.80' },
    ]);
  });

  it('lets the calculated VAT of a manual entry follow the total', () => {
    const lines = createStoredLines({ fileHash: null });

    expect(recalculateLines('119', lines)).toMatchObject([{ vatAmount: '19.00' }]);
  });

  it('calculates VAT on the total plus the withholding', () => {
    const values = {
      ...createReceiptFormValues({ grossAmount: 106000, withholdingAmount: 15000 }),
      vatLines: addVatLine([], ['21']),
    };

    expect(recalculateVatLines(values, ENGLISH_NOTATION).vatLines).toMatchObject([
      { vatAmount: '210.00' },
    ]);
  });
});

describe('addVatLine', () => {
  it('covers the rest of the total at the first unused rate', () => {
    const [, addedLine] = recalculateLines('55.90', addVatLine([PRINTED_LINE], ['19', '7']));

    expect(addedLine).toMatchObject({ vatRate: '7', grossAmount: '32.10', vatAmount: '2.10' });
  });

  it('leaves the amount to the user in a country without VAT rates', () => {
    expect(recalculateLines('48.60', addVatLine([], []))).toMatchObject([
      { vatRate: null, vatAmount: '' },
    ]);
  });
});

describe('changeVatRate', () => {
  it('recalculates an amount that does not fit the new rate', () => {
    const line = changeVatRate(PRINTED_LINE, '7', AMOUNT_CODEC);

    expect(recalculateLines('23.80', [line])).toMatchObject([{ vatAmount: '1.56' }]);
  });

  it('keeps a printed amount that fits the new rate', () => {
    const line = changeVatRate({ ...PRINTED_LINE, vatAmount: '1.55' }, '7', AMOUNT_CODEC);

    expect(recalculateLines('23.80', [line])).toMatchObject([{ vatAmount: '1.55' }]);
  });
});

it('makes an unsigned line amount negative in a refund', () => {
  const line = changeLineAmount(PRINTED_LINE, {
    name: 'vatAmount',
    text: '5',
    totalText: '-35.70',
  });

  expect(line.vatAmount).toBe('-5');
});
