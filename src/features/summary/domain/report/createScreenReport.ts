import { createSummaryReport } from './createSummaryReport';
import { listPropertySections } from './listPropertySections';
import type { ReportContext } from './reportContext';
import type { SummaryReport } from './summaryReport';

/** Returns the summary, with one section per property in place of the rental folder list. */
export function createScreenReport(context: ReportContext): SummaryReport {
  const report = createSummaryReport(context);
  if (context.scope.area !== 'rental') return report;

  const sections = report.sections.flatMap((section) =>
    section.kind === 'folders' ? listPropertySections(context) : section,
  );
  return { ...report, sections };
}
