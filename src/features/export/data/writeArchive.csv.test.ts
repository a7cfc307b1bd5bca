import sumBy from 'lodash/sumBy';

import { LANGUAGES } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';
import { applyRate } from '@/features/receipts/domain/conversion';
import { createBusinessReceipt, PRIVATE_FOLDER } from '@test/factories/figures';
import { createFiledReceipt, createTrip } from '@test/factories/records';
import { openExportServices } from '@test/support/export/openExportServices';
import { readArchive } from '@test/support/export/readArchive';
import { runExport } from '@test/support/export/runExport';

async function exportRows(
  receipts: Receipt[],
  overrides?: Parameters<typeof runExport>[1],
): Promise<Record<string, string>[]> {
  const { bytes } = await runExport(await openExportServices({ receipts }), overrides);
  return readArchive(bytes).readCsvRows('receipts.csv');
}

function createDollarReceipt(baseCurrency = 'EUR'): Receipt {
  const receipt = createBusinessReceipt({ currency: 'USD', grossAmount: 10800, vatLines: [] });
  return applyRate(receipt, { baseCurrency, rate: '1.08', source: 'manual' });
}

describe('a German export', () => {
  const receipt = createBusinessReceipt({
    merchant: 'Bäckerei "Süß"; Köln',
    grossAmount: 1250,
    note: 'Zeile eins\nZeile zwei',
  });

  it('starts with a byte order mark and separates cells with semicolons', async () => {
    const services = await openExportServices({ receipts: [receipt] });

    const { bytes } = await runExport(services, { language: 'de' });

    expect(readArchive(bytes).readFile('receipts.csv').toString()).toMatch(/^\uFEFFNr\.;Datum;/);
  });

  it('keeps quotes, delimiters and line breaks in text', async () => {
    const [row] = await exportRows([receipt], { language: 'de' });

    expect(row).toMatchObject({
      Geschäftspartner: 'Bäckerei "Süß"; Köln',
      Notiz: 'Zeile eins\nZeile zwei',
    });
  });

  it.each([
    ['semicolon', '12,50'],
    ['comma', '12.50'],
  ] as const)('writes an amount in the %s dialect as %s', async (csvDialect, expectedText) => {
    const [row] = await exportRows([receipt], { language: 'de', csvDialect });

    expect(row?.Belegbetrag).toBe(expectedText);
  });
});

it.each(LANGUAGES)('writes ISO dates in language %s', async (language) => {
  const [row = {}] = await exportRows([createBusinessReceipt({ date: '2026-05-01' })], {
    language,
  });

  expect(Object.values(row)[1]).toBe('2026-05-01');
});

it('has a net and a VAT column for each rate', async () => {
  const vatLines = [
    { vatRate: '7', grossAmount: 1070, vatAmount: 70 },
    { vatRate: '19', grossAmount: 2380, vatAmount: 380 },
  ];

  const [row] = await exportRows([createBusinessReceipt({ grossAmount: 3450, vatLines })]);

  expect(row).toMatchObject({
    VAT: '4.50',
    'Net (Input VAT 7%)': '10.00',
    'Input VAT 7%': '0.70',
    'Net (Input VAT 19%)': '20.00',
    'Input VAT 19%': '3.80',
  });
});

it('gives a foreign amount with its rate and its converted amount', async () => {
  const [row] = await exportRows([createDollarReceipt()]);

  expect(row).toMatchObject({
    Currency: 'USD',
    'Receipt total': '108.00',
    'Exchange rate': '1.08',
    Expenses: '100.00',
  });
});

it('omits a rate to a previous base currency', async () => {
  const [row] = await exportRows([createDollarReceipt('CHF')]);

  expect(row?.['Exchange rate']).toBe('');
});

it('splits a partly private expense and its VAT', async () => {
  const vatLines = [{ vatRate: '19', grossAmount: 5950, vatAmount: 950 }];

  const [row] = await exportRows([
    createBusinessReceipt({ grossAmount: 5950, vatLines, businessSharePercent: 60 }),
  ]);

  expect(row).toMatchObject({
    'Business share (%)': '60',
    'Business amount': '35.70',
    'Input VAT 19%': '5.70',
    'Non-deductible VAT 19%': '3.80',
  });
});

it.each([
  [
    2025,
    {
      Expenses: '',
      'Input VAT 19%': '19.00',
      Remarks: 'Paid in another period; only its tax counts here',
    },
  ],
  [2026, { Expenses: '119.00', Remarks: 'Its tax counts in the period of the receipt date' }],
])(
  'lists an invoice of 2025 that was paid in 2026 in the export of %d',
  async (year, expectedCells) => {
    const receipt = createBusinessReceipt({ date: '2025-12-20', paymentDate: '2026-01-15' });

    const [row] = await exportRows([receipt], { period: { type: 'year', year } });

    expect(row).toMatchObject({
      Date: '2025-12-20',
      'Payment date': '2026-01-15',
      ...expectedCells,
    });
  },
);

it.each<[Partial<Receipt>, string]>([
  [{ date: null }, 'Not counted: date missing'],
  [{ grossAmount: null }, 'Not counted: amount missing'],
  [{ currency: 'VES' }, 'Not counted: exchange rate missing'],
])('lists a receipt with %j without counting it', async (overrides, expectedRemark) => {
  const [row] = await exportRows([createBusinessReceipt(overrides)]);

  expect(row).toMatchObject({ Expenses: '', Remarks: expectedRemark });
});

it('has an expense column that adds up to the total', async () => {
  const rows = await exportRows([
    createBusinessReceipt(),
    createBusinessReceipt({ grossAmount: -3570, vatLines: [] }),
    createBusinessReceipt({ category: 'loanPrincipal' }),
    createDollarReceipt(),
  ]);

  expect(sumBy(rows, (row) => Number(row.Expenses)).toFixed(2)).toBe('183.30');
});

it('numbers the receipts by date, with undated receipts last', async () => {
  const dates = [null, '2026-09-01', '2026-02-01'];

  const rows = await exportRows(dates.map((date) => createBusinessReceipt({ date })));

  expect(rows).toMatchObject([
    { 'No.': '1', Date: '2026-02-01' },
    { 'No.': '2', Date: '2026-09-01' },
    { 'No.': '3', Date: '' },
  ]);
});

it('contains only the selected folders', async () => {
  const receipts = [createBusinessReceipt(), createFiledReceipt(PRIVATE_FOLDER)];

  const rows = await exportRows(receipts, { folderIds: [PRIVATE_FOLDER.id] });

  expect(rows).toMatchObject([{ Folder: 'Household' }]);
});

it('lists each trip with its rate and allowance', async () => {
  const { bytes } = await runExport(await openExportServices({ trips: [createTrip()] }));

  expect(readArchive(bytes).readCsvRows('trips.csv')).toMatchObject([
    {
      From: 'Köln',
      To: 'Düsseldorf',
      Vehicle: 'Car',
      Distance: '42',
      Rate: '0.3',
      Allowance: '12.60',
    },
  ]);
});

it('includes a trip of an area without folders if all folders are selected', async () => {
  const services = await openExportServices({
    folders: [PRIVATE_FOLDER],
    trips: [createTrip({ area: 'business' })],
  });

  const { bytes } = await runExport(services);

  expect(readArchive(bytes).readCsvRows('trips.csv')).toHaveLength(1);
});
