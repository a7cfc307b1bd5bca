import type { FigureScope } from '@/core/figureQuery';
import { createReportContext } from '@test/factories/createReportContext';
import {
  createBusinessReceipt,
  createFigureScope,
  createFigureSource,
  RENTAL_FOLDER,
} from '@test/factories/figures';
import { createTaxSettings, createTrip } from '@test/factories/records';

import { createSummaryReport } from './createSummaryReport';
import type { SummaryReport } from './summaryReport';
import type { FigureSource } from '../figureSource';

function createReport(
  records: Partial<FigureSource>,
  overrides: Partial<FigureScope> = {},
): SummaryReport {
  return createSummaryReport(
    createReportContext(createFigureSource(records), createFigureScope(overrides)),
  );
}

it.each([
  { area: 'business', chargesVat: true, text: 'Profit / loss, without VAT', amount: -10000 },
  { area: 'business', chargesVat: false, text: 'Profit / loss, incl. VAT', amount: -11900 },
  { area: 'overall', chargesVat: true, text: 'Balance, incl. VAT', amount: -11900 },
] as const)('has the result "$text" in area $area', ({ area, chargesVat, text, amount }) => {
  const taxSettings = createTaxSettings({ vatPeriods: [{ startYear: 2026, chargesVat }] });

  const { result } = createReport({ receipts: [createBusinessReceipt()], taxSettings }, { area });

  expect(result).toMatchObject({ label: { text }, amount });
});

it('has the title of the tax regime in the language of the country', () => {
  const taxSettings = createTaxSettings({ jurisdiction: { taxCountry: 'RU', ruRegime: 'npd' } });

  expect(createReport({ taxSettings }, { area: 'business' }).title.nativeText).toBe(
    'Доход за год по НПД',
  );
});

it('subtracts no expenses from the headline of the professional income tax', () => {
  const taxSettings = createTaxSettings({ jurisdiction: { taxCountry: 'RU', ruRegime: 'npd' } });
  const receipts = [
    createBusinessReceipt({ direction: 'income', grossAmount: 50_000 }),
    createBusinessReceipt({ direction: 'expense' }),
  ];

  const { result } = createReport({ receipts, taxSettings }, { area: 'business' });

  expect(result).toMatchObject({ label: { text: 'Professional income' }, amount: 50_000 });
});

it('titles a quarter as interim totals', () => {
  const report = createReport({}, { period: { type: 'quarter', year: 2026, quarter: 2 } });

  expect(report).toMatchObject({ title: { text: 'Interim totals' }, periodName: 'Q2 2026' });
});

it('has no sections for a period without records', () => {
  expect(createReport({}).sections).toEqual([]);
});

it('says how many receipts are excluded', () => {
  const { notices } = createReport({ receipts: [createBusinessReceipt({ currency: 'VES' })] });

  expect(notices).toMatchObject([
    { message: '1 receipt isn’t counted: its date, amount or exchange rate is missing.' },
  ]);
});

it('gives a category with a negative total no share', () => {
  const receipts = [
    createBusinessReceipt({ category: 'software' }),
    createBusinessReceipt({ category: 'postage', grossAmount: -500 }),
  ];

  const section = createReport({ receipts }).sections.find(({ kind }) => kind === 'categories');

  expect(section?.lines).toMatchObject([{ fraction: 1 }, { fraction: 0 }]);
});

it('lists the allowance of a property below the total', () => {
  const trips = [createTrip(), createTrip({ area: 'rental', folderId: RENTAL_FOLDER.id })];

  const [section] = createReport({ trips }).sections;

  expect(section?.lines).toMatchObject([
    { label: { text: 'Mileage allowance' }, amount: 2520 },
    { label: { text: 'Of which Lindenweg 12' }, amount: 1260 },
  ]);
});
