import fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import unzip from 'lodash/unzip';

import { type Figure, type FigureScope, type Period, QUARTERS } from '@/core/figureQuery';
import { AREAS, DIRECTIONS } from '@/core/records/fields';
import { createFigureScope } from '@test/factories/figures';
import { figureSourceArbitrary } from '@test/factories/figureSourceArbitrary';

import { calculateTotals, type Totals } from './calculateTotals';
import type { FigureSource } from './figureSource';
import { listFigureReceipts, listFiledReceipts } from './listFigureReceipts';

const PARAMETERS = { seed: 20260816, numRuns: 50 };
const VAT_TYPES = ['collected', 'input', 'other'] as const;
const YEAR_SCOPE = createFigureScope();
const MONTH_PERIODS = times(12, (monthIndex): Period => ({
  type: 'month',
  year: 2026,
  monthIndex,
}));
const QUARTER_PERIODS = QUARTERS.map((quarter): Period => ({
  type: 'quarter',
  year: 2026,
  quarter,
}));

const scopeArbitrary = fc.record({
  period: fc.oneof(fc.constant(YEAR_SCOPE.period), fc.constantFrom(...QUARTER_PERIODS)),
  area: fc.constantFrom('overall', ...AREAS),
});

function assertProperty(assertion: (source: FigureSource, scope: FigureScope) => void): void {
  fc.assert(fc.property(figureSourceArbitrary, scopeArbitrary, assertion), PARAMETERS);
}

function listAmounts(totals: Totals): number[] {
  const balances = [
    totals.result,
    totals.resultWithoutVat,
    totals.outsideResult,
    totals.withholding,
  ];
  return [
    ...balances.flatMap((balance) => [balance?.income ?? 0, balance?.expenses ?? 0]),
    ...VAT_TYPES.flatMap((type) => [totals.vat[type].vatAmount, totals.vat[type].grossAmount]),
  ];
}

function sumFigureReceipts(source: FigureSource, scope: FigureScope, figure: Figure): number {
  return sumBy(listFigureReceipts(source, { ...scope, figure }), ({ amount }) => amount ?? 0);
}

describe('the totals of the year', () => {
  it.each<[string, (source: FigureSource) => Partial<FigureScope>[]]>([
    ['months', () => MONTH_PERIODS.map((period) => ({ period }))],
    ['quarters', () => QUARTER_PERIODS.map((period) => ({ period }))],
    ['areas', () => AREAS.map((area) => ({ area }))],
    ['folders', (source) => source.folders.map(({ id }) => ({ folderIds: [id] }))],
  ])('equal the sum over its %s', (_name, listScopes) => {
    assertProperty((source) => {
      const parts = listScopes(source).map((scope) =>
        listAmounts(calculateTotals(source, createFigureScope(scope))),
      );

      expect(unzip(parts).map(sum)).toEqual(listAmounts(calculateTotals(source, YEAR_SCOPE)));
    });
  });
});

describe('the result of any scope', () => {
  it.each<[string, (totals: Totals) => number]>([
    ['month', ({ months }) => sumBy(months, 'net')],
    ['folder', ({ folders }) => sumBy([...folders.values()], 'net')],
    [
      'category',
      ({ categories }) => sumBy(categories.income, 'amount') - sumBy(categories.expense, 'amount'),
    ],
  ])('equals the sum of its %s rows', (_name, sumRows) => {
    assertProperty((source, scope) => {
      const totals = calculateTotals(source, scope);

      expect(sumRows(totals)).toBe(totals.result.net);
    });
  });
});

describe('the receipts behind a figure', () => {
  it.each(['result', 'resultWithoutVat', 'outsideResult', 'withholding'] as const)(
    'add up to both directions of %s',
    (type) => {
      assertProperty((source, scope) => {
        const balance = calculateTotals(source, scope)[type];
        fc.pre(balance !== null);

        expect(balance).toMatchObject({
          income: sumFigureReceipts(source, scope, { type, direction: 'income' }),
          expenses: sumFigureReceipts(source, scope, { type, direction: 'expense' }),
        });
      });
    },
  );

  it.each(DIRECTIONS)('add up to each %s category', (direction) => {
    assertProperty((source, scope) => {
      for (const { category, amount } of calculateTotals(source, scope).categories[direction]) {
        const figure: Figure = { type: 'result', direction, category: category?.id ?? null };

        expect(sumFigureReceipts(source, scope, figure)).toBe(amount);
      }
    });
  });

  it.each(VAT_TYPES)('add up to all %s VAT', (vatType) => {
    assertProperty((source, scope) => {
      const { vatAmount } = calculateTotals(source, scope).vat[vatType];

      expect(sumFigureReceipts(source, scope, { type: 'vat', vatType })).toBe(vatAmount);
    });
  });

  it.each(VAT_TYPES)('add up to each rate of %s VAT', (vatType) => {
    assertProperty((source, scope) => {
      for (const { vatRate, vatAmount } of calculateTotals(source, scope).vat[vatType].rates) {
        expect(sumFigureReceipts(source, scope, { type: 'vat', vatType, vatRate })).toBe(vatAmount);
      }
    });
  });

  it.each<[Figure, (totals: Totals) => number]>([
    [{ type: 'result' }, (totals) => totals.result.receiptCount],
    [{ type: 'excluded' }, (totals) => totals.excludedReceipts.length],
    [{ type: 'vatInOtherPeriod' }, (totals) => totals.vatInOtherPeriodCount],
  ])('are as many as the count of %j', (figure, getCount) => {
    assertProperty((source, scope) => {
      const expectedCount = getCount(calculateTotals(source, scope));

      expect(listFigureReceipts(source, { ...scope, figure })).toHaveLength(expectedCount);
    });
  });
});

it('lists each filed receipt as counted, outside the result or excluded', () => {
  assertProperty((source, scope) => {
    const totals = calculateTotals(source, scope);
    const { result, outsideResult, excludedReceipts } = totals;

    expect(listFiledReceipts(totals)).toHaveLength(
      result.receiptCount + outsideResult.receiptCount + excludedReceipts.length,
    );
  });
});
