import { createBusinessReceipt, createFigureSource } from '@test/factories/figures';
import { createReceipt, createTrip } from '@test/factories/records';

import { getInitialTaxYear, listTaxYears } from './taxYears';

const UNCOUNTED_RECEIPTS = [
  createReceipt({ date: '2025-05-01' }),
  createBusinessReceipt({ date: '2024-05-01', deletedAt: 1 }),
];

describe('listTaxYears', () => {
  it('lists the current year and the years of invoices, payments and trips', () => {
    const source = createFigureSource({
      receipts: [createBusinessReceipt({ date: '2024-12-20', paymentDate: '2025-01-15' })],
      trips: [createTrip({ date: '2021-03-01' })],
    });

    expect(listTaxYears(source, 2027)).toEqual([2027, 2025, 2024, 2021]);
  });

  it('ignores inbox and deleted receipts', () => {
    expect(listTaxYears(createFigureSource({ receipts: UNCOUNTED_RECEIPTS }), 2027)).toEqual([
      2027,
    ]);
  });
});

describe('getInitialTaxYear', () => {
  it.each([
    [2027, []],
    [2027, ['2026-05-01', '2027-01-02']],
    [2026, ['2026-05-01', '2024-05-01']],
    [2026, ['2062-05-01', '2026-05-01']],
  ])('returns %i in 2027 for receipts of %j', (expectedYear, dates) => {
    const receipts = dates.map((date) => createBusinessReceipt({ date }));

    expect(getInitialTaxYear(createFigureSource({ receipts }), 2027)).toBe(expectedYear);
  });

  it('ignores inbox and deleted receipts', () => {
    expect(getInitialTaxYear(createFigureSource({ receipts: UNCOUNTED_RECEIPTS }), 2027)).toBe(
      2027,
    );
  });
});
