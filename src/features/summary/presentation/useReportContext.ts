import type { FigureScope } from '@/core/figureQuery';
import { useTermTranslator } from '@/features/tax/presentation/useTermTranslator';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { calculateTotals } from '../domain/calculateTotals';
import type { FigureSource } from '../domain/figureSource';
import type { ReportContext } from '../domain/report/reportContext';

/** Returns the totals of `scope` together with what is needed to label them. */
export function useReportContext(source: FigureSource, scope: FigureScope): ReportContext {
  const localizer = useLocalizer();
  const translateTerm = useTermTranslator();
  const totals = calculateTotals(source, scope);

  return { ...source, totals, scope, localizer, translateTerm };
}
