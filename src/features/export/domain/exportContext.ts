import type { CalendarDate } from '@/core/calendarDate';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import type { ExportContent, ExportEntry, FileProblems } from './exportContent';

/** Everything that the CSV files and the PDF are written from. */
export interface ExportContext
  extends ExportContent, Pick<ReportContext, 'localizer' | 'translateTerm'> {
  creationDate: CalendarDate;
  /** True if records may be missing, because a partition is unreadable. */
  isIncomplete: boolean;
  fileProblems: FileProblems;
  /** A cached `translate` for the texts that repeat in every row. */
  getText: (key: TranslationKey) => string;
}

/** Returns why the receipt is missing from the totals, and why its file is missing. */
export function listWarnings(
  { fileProblems, getText }: ExportContext,
  entry: ExportEntry,
): string[] {
  const fileProblem = fileProblems.get(entry);
  const warnings = [];
  if (entry.exclusionReason)
    warnings.push(getText(`dataExport.exclusions.${entry.exclusionReason}`));
  if (fileProblem) warnings.push(getText(`dataExport.fileProblems.${fileProblem}`));
  return warnings;
}

/** Returns why a counted receipt has an empty amount or VAT cell, or null if it has none. */
export function getCountingRemark(
  { getText }: ExportContext,
  { breakdown }: ExportEntry,
): string | null {
  if (breakdown === null) return null;
  if (breakdown.resultDate === null) return getText('dataExport.remarks.paidInOtherPeriod');
  if (breakdown.hasVatInOtherPeriod) return getText('dataExport.remarks.vatInOtherPeriod');
  return breakdown.outsideResultAmount === null ? null : getText('tax.report.outsideResult.title');
}
