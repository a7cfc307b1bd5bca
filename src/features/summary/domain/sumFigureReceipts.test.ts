import fc from 'fast-check';

import type { FigureQuery } from '@/core/figureQuery';
import { AREAS } from '@/core/records/fields';
import { createReportContext } from '@test/factories/createReportContext';
import { createFigureScope } from '@test/factories/figures';
import { figureSourceArbitrary } from '@test/factories/figureSourceArbitrary';
import { createReceipt } from '@test/factories/records';

import { listFigureReceipts } from './listFigureReceipts';
import { createSummaryReport } from './report/createSummaryReport';
import type { SummaryReport } from './report/summaryReport';
import { sumFigureReceipts } from './sumFigureReceipts';

interface DisplayedFigure {
  amount: number;
  query: FigureQuery | null;
}

function listFigures({ result, resultDetails, sections }: SummaryReport): DisplayedFigure[] {
  const sectionFigures = sections.flatMap((section): DisplayedFigure[] =>
    section.kind === 'vatRates'
      ? [...section.lines, section.totalLine].map((row) => ({ ...row, amount: row.vatAmount }))
      : section.lines,
  );
  return [result, ...resultDetails, ...sectionFigures];
}

it.each(['overall', ...AREAS] as const)('equals every figure of the %s summary', (area) => {
  const property = fc.property(figureSourceArbitrary, (source) => {
    const report = createSummaryReport(createReportContext(source, createFigureScope({ area })));

    for (const { amount, query } of listFigures(report)) {
      if (query === null) continue;
      expect(sumFigureReceipts(listFigureReceipts(source, query), query.figure) ?? 0).toBe(amount);
    }
  });

  fc.assert(property, { seed: 20260816, numRuns: 20 });
});

it('is null for receipts that add no amount', () => {
  const entries = [{ receipt: createReceipt(), amount: null }];

  expect(sumFigureReceipts(entries, { type: 'excluded' })).toBeNull();
});
