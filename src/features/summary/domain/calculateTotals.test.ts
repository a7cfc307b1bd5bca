import type { FigureScope, Period } from '@/core/figureQuery';
import type { Receipt } from '@/core/records/receipt';
import { applyRate } from '@/features/receipts/domain/conversion';
import {
  createBusinessReceipt,
  createFigureScope,
  createFigureSource,
  PRIVATE_FOLDER,
  RENTAL_FOLDER,
} from '@test/factories/figures';
import { createFiledReceipt, createReceipt, createTaxSettings } from '@test/factories/records';

import { calculateTotals, type Totals } from './calculateTotals';

const SPANISH_SETTINGS = createTaxSettings({ jurisdiction: { taxCountry: 'ES', ruRegime: null } });
const YEAR_2025: Period = { type: 'year', year: 2025 };

function sumReceipts(
  receipts: Receipt[],
  scope: Partial<FigureScope> = {},
  taxSettings = createTaxSettings(),
): Totals {
  return calculateTotals(createFigureSource({ receipts, taxSettings }), createFigureScope(scope));
}

function createDollarReceipt(overrides: Partial<Receipt>): Receipt {
  const receipt = createBusinessReceipt({ currency: 'USD', vatLines: [], ...overrides });
  return applyRate(receipt, { baseCurrency: 'EUR', rate: '1.08', source: 'manual' });
}

describe('the result', () => {
  it.each<[string, Partial<Receipt>]>([
    ['in the inbox', { status: 'inbox', folderId: null }],
    ['that is deleted', { deletedAt: 1 }],
    ['of the previous year', { date: '2025-12-31' }],
    ['of the next year', { date: '2027-01-01' }],
  ])('omits a receipt %s', (_description, overrides) => {
    expect(sumReceipts([createBusinessReceipt(overrides)]).result.receiptCount).toBe(0);
  });

  it.each<[Period, number]>([
    [{ type: 'quarter', year: 2026, quarter: 1 }, 2],
    [{ type: 'quarter', year: 2026, quarter: 2 }, 1],
    [{ type: 'yearToDate', year: 2026, quarter: 2 }, 3],
    [{ type: 'month', year: 2026, monthIndex: 11 }, 1],
    [{ type: 'year', year: 2026 }, 4],
  ])('includes the first and last day of %j', (period, expectedCount) => {
    const dates = ['2026-01-01', '2026-03-31', '2026-04-01', '2026-12-31'];
    const receipts = dates.map((date) => createBusinessReceipt({ date }));

    expect(sumReceipts(receipts, { period }).result.receiptCount).toBe(expectedCount);
  });

  it('counts equal rents without files in their own months', () => {
    const rents = ['2026-05-01', '2026-06-01'].map((date) =>
      createFiledReceipt(RENTAL_FOLDER, { date, direction: 'income', grossAmount: 78000 }),
    );

    const incomes = sumReceipts(rents).months.map((month) => month.income);

    expect(incomes).toEqual([0, 0, 0, 0, 78000, 78000, 0, 0, 0, 0, 0, 0]);
  });

  it('gives income, costs and result per folder', () => {
    const { folders } = sumReceipts([
      createFiledReceipt(RENTAL_FOLDER, { direction: 'income', grossAmount: 78000 }),
      createFiledReceipt(RENTAL_FOLDER, { grossAmount: 22610 }),
      createBusinessReceipt(),
    ]);

    expect(folders.get(RENTAL_FOLDER.id)).toEqual({
      income: 78000,
      expenses: 22610,
      net: 55390,
      receiptCount: 2,
    });
  });

  it('is limited to the chosen folders', () => {
    const receipts = [
      createBusinessReceipt(),
      createFiledReceipt(PRIVATE_FOLDER, { grossAmount: 500 }),
    ];

    expect(sumReceipts(receipts, { folderIds: [PRIVATE_FOLDER.id] }).result.expenses).toBe(500);
  });

  it('lists the largest category first', () => {
    const { categories } = sumReceipts([
      createBusinessReceipt({ category: 'software', grossAmount: 100 }),
      createBusinessReceipt({ category: 'travel', grossAmount: 200 }),
    ]);

    expect(categories.expense.map(({ category }) => category?.id)).toEqual(['travel', 'software']);
  });

  it('counts an unknown category as no category', () => {
    const receipts = [createBusinessReceipt({ category: 'unknown' }), createBusinessReceipt()];

    expect(sumReceipts(receipts).categories.expense).toEqual([
      { category: null, amount: 23800, receiptCount: 2 },
    ]);
  });

  it('keeps a deposit outside the result', () => {
    const deposit = createFiledReceipt(RENTAL_FOLDER, {
      direction: 'income',
      category: 'depositReceived',
      grossAmount: 156000,
    });

    expect(sumReceipts([deposit])).toMatchObject({
      result: { income: 0 },
      outsideResult: { income: 156000 },
    });
  });

  it('reduces expenses and input VAT by a refund', () => {
    const totals = sumReceipts([
      createBusinessReceipt(),
      createBusinessReceipt({
        grossAmount: -3570,
        vatLines: [{ vatRate: '19', grossAmount: -3570, vatAmount: -570 }],
      }),
      createBusinessReceipt({ grossAmount: 0, vatLines: [] }),
    ]);

    expect(totals).toMatchObject({
      result: { income: 0, expenses: 8330, receiptCount: 3 },
      vat: { input: { vatAmount: 1330 } },
    });
  });

  it('adds withheld tax to the printed total', () => {
    const invoice = createBusinessReceipt({
      direction: 'income',
      grossAmount: 106000,
      withholdingAmount: 15000,
      vatLines: [{ vatRate: '21', grossAmount: 121000, vatAmount: 21000 }],
    });

    expect(sumReceipts([invoice], {}, SPANISH_SETTINGS)).toMatchObject({
      result: { income: 121000 },
      resultWithoutVat: { income: 100000 },
      withholding: { income: 15000 },
    });
  });
});

describe('an invoice paid in the next year', () => {
  const receipts = [createBusinessReceipt({ date: '2025-12-20', paymentDate: '2026-01-15' })];

  it('is an expense in the year of payment', () => {
    expect(sumReceipts(receipts)).toMatchObject({
      result: { expenses: 11900 },
      resultWithoutVat: { expenses: 10000 },
      vat: { input: { vatAmount: 0 } },
      vatInOtherPeriodCount: 1,
    });
  });

  it('has its VAT in the year of the invoice', () => {
    expect(sumReceipts(receipts, { period: YEAR_2025 })).toMatchObject({
      result: { expenses: 0 },
      vat: { input: { vatAmount: 1900 } },
      vatInOtherPeriodCount: 1,
    });
  });

  it('keeps its VAT as a cost if the user charged none in the year of the invoice', () => {
    const vatPeriods = [
      { startYear: 2025, chargesVat: false },
      { startYear: 2026, chargesVat: true },
    ];

    const totals = sumReceipts(receipts, {}, createTaxSettings({ vatPeriods }));

    expect(totals.resultWithoutVat?.expenses).toBe(11900);
  });

  it('counts on its invoice date in Spain', () => {
    expect(sumReceipts(receipts, { period: YEAR_2025 }, SPANISH_SETTINGS)).toMatchObject({
      result: { expenses: 11900 },
      vatInOtherPeriodCount: 0,
    });
  });
});

describe('a business share', () => {
  const phoneBill = createBusinessReceipt({
    grossAmount: 5950,
    vatLines: [{ vatRate: '19', grossAmount: 5950, vatAmount: 950 }],
    businessSharePercent: 60,
  });

  it.each([
    ['business', 3570, 570, 0],
    ['private', 2380, 0, 380],
    ['overall', 5950, 570, 380],
  ] as const)('gives %s its part of the expense and the VAT', (area, expenses, input, other) => {
    expect(sumReceipts([phoneBill], { area })).toMatchObject({
      result: { expenses, receiptCount: 1 },
      vat: { input: { vatAmount: input }, other: { vatAmount: other } },
    });
  });

  it.each([
    [101, 51],
    [-101, -51],
  ])('rounds half of %i away from zero', (grossAmount, expectedAmount) => {
    const receipt = createBusinessReceipt({ grossAmount, businessSharePercent: 50 });

    expect(sumReceipts([receipt], { area: 'business' }).result.expenses).toBe(expectedAmount);
  });

  it('does not apply to income', () => {
    const totals = sumReceipts([{ ...phoneBill, direction: 'income' }], { area: 'business' });

    expect(totals.result.income).toBe(5950);
  });
});

describe('a foreign currency', () => {
  it('is divided by the rate, and so is its VAT', () => {
    const vatLines = [{ vatRate: null, grossAmount: 10800, vatAmount: 800 }];

    expect(sumReceipts([createDollarReceipt({ grossAmount: 10800, vatLines })])).toMatchObject({
      result: { expenses: 10000 },
      vat: { input: { vatAmount: 741 } },
    });
  });

  it('is not converted once it is corrected to the base currency', () => {
    const receipt = { ...createDollarReceipt({ grossAmount: 5000 }), currency: 'EUR' };

    expect(sumReceipts([receipt]).result.expenses).toBe(5000);
  });

  it('is excluded if its rate is to a previous base currency', () => {
    const totals = sumReceipts(
      [createDollarReceipt({})],
      {},
      createTaxSettings({ baseCurrency: 'RUB' }),
    );

    expect(totals.excludedReceipts).toMatchObject([{ reason: 'rateMissing' }]);
  });
});

describe('uncounted receipts', () => {
  it.each<[string, Partial<Receipt>]>([
    ['dateMissing', { date: null }],
    ['amountMissing', { grossAmount: null }],
    ['rateMissing', { currency: 'VES', grossAmount: 900000 }],
  ])('are excluded with the reason %s', (reason, overrides) => {
    expect(sumReceipts([createBusinessReceipt(overrides)])).toMatchObject({
      result: { expenses: 0 },
      vat: { input: { vatAmount: 0 } },
      excludedReceipts: [{ reason }],
    });
  });

  it('are not reported outside their period', () => {
    const receipt = createBusinessReceipt({ date: '2025-03-01', grossAmount: null });

    expect(sumReceipts([receipt]).excludedReceipts).toEqual([]);
  });

  it('include inbox receipts of the period and those without a date', () => {
    const receipts = ['2025-03-01', '2026-03-01', null].map((date) => createReceipt({ date }));

    const { inboxReceipts } = sumReceipts(receipts, { area: 'business' });

    expect(inboxReceipts.map((receipt) => receipt.date)).toEqual(['2026-03-01', null]);
  });
});
