import type { ReportContext } from './reportContext';
import type { SummaryNotice } from './summaryReport';

export function listNotices({
  totals,
  scope,
  localizer,
}: Pick<ReportContext, 'totals' | 'scope' | 'localizer'>): SummaryNotice[] {
  const receiptCounts = {
    excluded: totals.excludedReceipts.length,
    vatInOtherPeriod: totals.vatInOtherPeriodCount,
  };
  return (['excluded', 'vatInOtherPeriod'] as const)
    .filter((id) => receiptCounts[id] > 0)
    .map((id) => ({
      id,
      message: localizer.translate(`tax.report.notices.${id}`, { count: receiptCounts[id] }),
      query: { ...scope, figure: { type: id } },
    }));
}
