import type { FigureQuery, FigureScope } from '@/core/figureQuery';
import { createTermTranslator } from '@/features/tax/data/createTermTranslator';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import {
  createBusinessReceipt,
  createFigureScope,
  createFigureSource,
  RENTAL_FOLDER,
} from '@test/factories/figures';
import { createFiledReceipt, createTaxSettings, createTrip } from '@test/factories/records';

import { createSummaryReport } from './createSummaryReport';
import type { SummaryReport, SummarySection } from './summaryReport';
import { calculateTotals } from '../calculateTotals';
import type { FigureSource } from '../figureSource';
import { listFigureReceipts } from '../listFigureReceipts';
import { sumFigureReceipts } from '../sumFigureReceipts';

function createReport(
  records: Partial<FigureSource>,
  overrides: Partial<FigureScope> = {},
): SummaryReport {
  const source = createFigureSource(records);
  const scope = createFigureScope(overrides);
  const { taxCountry } = source.taxSettings.jurisdiction;
  const localizer = createLocalizer('en', taxCountry);
  const translateTerm = createTermTranslator(localizer.translate, taxCountry);
  return createSummaryReport({
    ...source,
    totals: calculateTotals(source, scope),
    scope,
    localizer,
    translateTerm,
  });
}

function sumFigure(source: FigureSource, query: FigureQuery): number {
  return sumFigureReceipts(listFigureReceipts(source, query), query.figure) ?? 0;
}

function listAmounts(section: SummarySection): { amount: number; query: FigureQuery | null }[] {
  if (section.kind !== 'vatRates') return section.lines;
  return [...section.lines, section.totalLine].map(({ vatAmount, query }) => ({
    amount: vatAmount,
    query,
  }));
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

it('does not call a quarter a year', () => {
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

it.each(['overall', 'business', 'private', 'rental'] as const)(
  'links each amount in area %s to the receipts that add up to it',
  (area) => {
    const receipts = [
      createBusinessReceipt({ businessSharePercent: 60, category: 'phoneInternet' }),
      createBusinessReceipt({ direction: 'income', grossAmount: 10400, withholdingAmount: 1500 }),
      createFiledReceipt(RENTAL_FOLDER, { category: 'loanPrincipal' }),
      createFiledReceipt(RENTAL_FOLDER),
    ];
    const source = createFigureSource({ receipts });

    const { result, resultDetails, sections } = createReport(source, { area });

    const mismatches = [result, ...resultDetails, ...sections.flatMap(listAmounts)].filter(
      ({ amount, query }) => query && amount !== sumFigure(source, query),
    );
    expect(mismatches).toEqual([]);
  },
);
