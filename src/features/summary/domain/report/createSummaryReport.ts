import { getTaxTerms } from '@/features/tax/domain/taxTerms';

import { formatPeriod } from './formatPeriod';
import { createCategorySection, createFolderSection } from './groupSections';
import { listNotices } from './listNotices';
import { listPropertySections } from './listPropertySections';
import type { ReportContext } from './reportContext';
import { createHeadline, listSecondResultSections } from './resultLines';
import type { SummaryReport, SummarySection } from './summaryReport';
import { createBalanceSection, createMileageSection } from './supplementarySections';
import { createVatRateSection, listVatPayableSections } from './vatSections';

function listSections(context: ReportContext): SummarySection[] {
  const isRental = context.scope.area === 'rental';
  return [
    ...listSecondResultSections(context),
    ...(isRental ? listPropertySections(context) : [createFolderSection(context)]),
    createCategorySection(context, 'expense'),
    createCategorySection(context, 'income'),
    createVatRateSection(context, 'collected'),
    createVatRateSection(context, 'input'),
    createVatRateSection(context, 'other'),
    ...listVatPayableSections(context),
    createBalanceSection(context, 'withholding'),
    createBalanceSection(context, 'outsideResult'),
    createMileageSection(context),
  ].filter((section) => section.lines.length > 0);
}

/** Selects, orders and labels the figures that `calculateTotals` produces. */
export function createSummaryReport(context: ReportContext): SummaryReport {
  const { scope, taxSettings, localizer, translateTerm } = context;
  const isYear = scope.period.type === 'year';

  return {
    title: translateTerm(
      isYear ? getTaxTerms(taxSettings, scope).title : 'tax.report.interimTotals',
    ),
    periodName: formatPeriod(scope.period, localizer),
    ...createHeadline(context),
    notices: listNotices(context),
    sections: listSections(context),
  };
}
