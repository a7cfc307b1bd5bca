import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import {
  createBusinessReceipt,
  createFigureScope,
  createFigureSource,
} from '@test/factories/figures';
import { createTaxSettings } from '@test/factories/records';

import { calculateTotals, type Totals } from './calculateTotals';
import type { FigureSource } from './figureSource';

const SALE = createBusinessReceipt({
  direction: 'income',
  grossAmount: 119000,
  vatLines: [{ vatRate: '19', grossAmount: 119000, vatAmount: 19000 }],
});

function calculateYearTotals(source: Partial<FigureSource>): Totals {
  return calculateTotals(createFigureSource(source), createFigureScope());
}

describe('VAT totals', () => {
  it('list each rate of a receipt, the highest first', () => {
    const receipt = createBusinessReceipt({
      grossAmount: 3450,
      vatLines: [
        { vatRate: '7', grossAmount: 1070, vatAmount: 70 },
        { vatRate: '19', grossAmount: 2380, vatAmount: 380 },
      ],
    });

    expect(calculateYearTotals({ receipts: [receipt] }).vat.input).toEqual({
      netAmount: 3000,
      vatAmount: 450,
      grossAmount: 3450,
      rates: [
        { vatRate: '19', netAmount: 2000, vatAmount: 380, grossAmount: 2380 },
        { vatRate: '7', netAmount: 1000, vatAmount: 70, grossAmount: 1070 },
      ],
    });
  });

  it('merge different spellings of one rate', () => {
    const vatLines = [{ vatRate: '19.00', grossAmount: 11900, vatAmount: 1900 }];
    const receipts = [createBusinessReceipt({ vatLines }), createBusinessReceipt()];

    expect(calculateYearTotals({ receipts }).vat.input.rates).toMatchObject([
      { vatRate: '19', vatAmount: 3800 },
    ]);
  });

  it.each([{ isVatDeductible: false }, { area: 'private' }, { area: 'rental' }] as const)(
    'count no input VAT for a receipt with %j',
    (overrides) => {
      const { vat } = calculateYearTotals({ receipts: [createBusinessReceipt(overrides)] });

      expect(vat).toMatchObject({ input: { vatAmount: 0 }, other: { vatAmount: 1900 } });
    },
  );

  it.each<Partial<TaxSettings>>([
    { vatPeriods: [{ startYear: 2026, chargesVat: false }] },
    { jurisdiction: { taxCountry: 'US', ruRegime: null } },
    { jurisdiction: { taxCountry: 'RU', ruRegime: 'npd' } },
  ])('show tax paid instead of input VAT under %j', (overrides) => {
    const totals = calculateYearTotals({
      receipts: [createBusinessReceipt()],
      taxSettings: createTaxSettings(overrides),
    });

    expect(totals).toMatchObject({ paidVatType: 'other', vat: { other: { vatAmount: 1900 } } });
  });

  it('give collected minus input VAT as payable', () => {
    expect(calculateYearTotals({ receipts: [SALE, createBusinessReceipt()] }).vatPayable).toBe(
      17100,
    );
  });

  it('count no collected VAT on private income', () => {
    const { vat } = calculateYearTotals({ receipts: [{ ...SALE, area: 'private' }] });

    expect(vat.collected.vatAmount).toBe(0);
  });
});

describe('the result without VAT', () => {
  it('subtracts collected VAT from income and input VAT from expenses', () => {
    const { resultWithoutVat } = calculateYearTotals({ receipts: [SALE, createBusinessReceipt()] });

    expect(resultWithoutVat).toMatchObject({ income: 100000, expenses: 10000, net: 90000 });
  });

  it('keeps non-deductible VAT as a cost', () => {
    const receipts = [createBusinessReceipt({ isVatDeductible: false })];

    expect(calculateYearTotals({ receipts }).resultWithoutVat?.expenses).toBe(11900);
  });

  it('omits a VAT payment, which the result with VAT counts', () => {
    const receipts = [createBusinessReceipt({ category: 'vatPayment' })];

    expect(calculateYearTotals({ receipts })).toMatchObject({
      result: { expenses: 11900 },
      resultWithoutVat: { expenses: 0 },
    });
  });

  it('omits other areas', () => {
    const receipts = [createBusinessReceipt({ area: 'rental' })];

    expect(calculateYearTotals({ receipts }).resultWithoutVat?.receiptCount).toBe(0);
  });

  it('is null for a user who charges no VAT', () => {
    const taxSettings = createTaxSettings({ vatPeriods: [] });

    expect(calculateYearTotals({ receipts: [SALE], taxSettings }).resultWithoutVat).toBeNull();
  });
});
