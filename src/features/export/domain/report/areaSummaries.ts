import type { Area } from '@/core/records/fields';
import type { Balance } from '@/features/summary/domain/balance';
import { calculateTotals } from '@/features/summary/domain/calculateTotals';
import { createSummaryReport } from '@/features/summary/domain/report/createSummaryReport';
import type { SummaryReport } from '@/features/summary/domain/report/summaryReport';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';

import type { ReportTable, TableColumn } from './reportTable';
import type { ExportContext } from '../exportContext';

export interface AreaSummary {
  area: Area;
  result: Balance;
  /** Null if the area has no figures or no selected folder. */
  report: SummaryReport | null;
}

const BALANCE_COLUMNS = [
  { field: 'income', titleKey: 'tax.terms.income' },
  { field: 'expenses', titleKey: 'tax.terms.expenses' },
  { field: 'net', titleKey: 'tax.terms.balance' },
] as const;

/** Each area has its own summary, because the country's terms differ by area. */
export function createAreaSummary(context: ExportContext, area: Area): AreaSummary {
  const { source, localizer, translateTerm } = context;
  const scope = { ...context.scope, area };
  const totals = calculateTotals(source, scope);
  const report = createSummaryReport({ ...source, totals, scope, localizer, translateTerm });
  const isSelected =
    !scope.folderIds || [...context.folders.values()].some((folder) => folder.area === area);
  const hasFigures = report.sections.length > 0;
  return { area, result: totals.result, report: isSelected && hasFigures ? report : null };
}

/** Adds the areas up to the total of the receipt table, with the private share of expenses. */
export function createOverviewTable(
  { getText, localizer, source, totals }: ExportContext,
  summaries: readonly AreaSummary[],
): ReportTable<AreaSummary> {
  const { formatMoney } = localizer;
  const vatNote = getText(getTaxNameKey(source.taxSettings, 'included'));
  const amountColumns = BALANCE_COLUMNS.map<TableColumn<AreaSummary>>(({ field, titleKey }) => ({
    title: getText(titleKey),
    width: 90,
    isNumeric: true,
    getText: ({ result }) => formatMoney(result[field], totals.currency),
  }));
  const totalAmounts = BALANCE_COLUMNS.map(({ field }) =>
    formatMoney(totals.result[field], totals.currency),
  );

  return {
    columns: [
      {
        title: `${getText('dataExport.report.byArea')}, ${vatNote}`,
        getText: ({ area }) => getText(`common.areas.${area}`),
      },
      ...amountColumns,
    ],
    items: summaries.filter(({ result }) => result.receiptCount > 0),
    totalRows: [[getText('tax.report.total'), ...totalAmounts]],
  };
}
