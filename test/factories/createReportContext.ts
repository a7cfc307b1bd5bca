import type { FigureScope } from '@/core/figureQuery';
import { calculateTotals } from '@/features/summary/domain/calculateTotals';
import type { FigureSource } from '@/features/summary/domain/figureSource';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';
import { createTermTranslator } from '@/features/tax/data/createTermTranslator';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';

/** Returns the context of a report in English. */
export function createReportContext(source: FigureSource, scope: FigureScope): ReportContext {
  const { taxCountry } = source.taxSettings.jurisdiction;
  const localizer = createLocalizer('en', taxCountry);
  const translateTerm = createTermTranslator(localizer.translate, taxCountry);
  return { ...source, totals: calculateTotals(source, scope), scope, localizer, translateTerm };
}
