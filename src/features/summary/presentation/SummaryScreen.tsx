import { type ReactElement, useState } from 'react';

import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { AppText } from '@/components/text/AppText';
import type { AreaFilter, Period } from '@/core/figureQuery';
import { AREAS } from '@/core/records/fields';
import type { ScreenProps } from '@/core/routes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SPACING } from '@/infrastructure/theme/metrics';

import { AreaPicker } from './AreaPicker';
import { ExportButton } from './ExportButton';
import { NoticeBanner } from './NoticeBanner';
import { type PeriodChoice, PeriodPicker } from './PeriodPicker';
import { ResultCard } from './ResultCard';
import { ReportSection } from './sections/ReportSection';
import { SummaryHeader } from './SummaryHeader';
import { useFigureSource } from './useFigureSource';
import { useReportContext } from './useReportContext';
import { useTaxYear } from './useTaxYear';
import { createSummaryReport } from '../domain/report/createSummaryReport';

const SUMMARY_AREAS: readonly AreaFilter[] = ['overall', ...AREAS];
const WHOLE_YEAR: PeriodChoice = { quarter: null, isYearToDate: false };

function createPeriod(year: number, { quarter, isYearToDate }: PeriodChoice): Period {
  if (quarter === null) return { type: 'year', year };
  return { type: isYearToDate ? 'yearToDate' : 'quarter', year, quarter };
}

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactElement {
  const { translate } = useLocalizer();
  const source = useFigureSource();
  const taxYear = useTaxYear(source, route.params.year);
  const [area, setArea] = useState(route.params.area);
  const [periodChoice, setPeriodChoice] = useState(WHOLE_YEAR);
  const period = createPeriod(taxYear.year, periodChoice);
  const report = createSummaryReport(useReportContext(source, { period, area }));

  return (
    <ScrollScreen header={<SummaryHeader taxYear={taxYear} />}>
      <AreaPicker area={area} areas={SUMMARY_AREAS} onChange={setArea} />
      <PeriodPicker value={periodChoice} onChange={setPeriodChoice} />
      <SectionHeader
        variant="heading"
        title={report.title.text}
        detail={report.title.nativeText ?? undefined}
      />
      <ResultCard report={report} />
      {report.notices.map((notice) => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
      {report.sections.map((section) => (
        <ReportSection key={section.id} section={section} area={area} />
      ))}
      {report.sections.length > 0 ? (
        <ExportButton period={period} />
      ) : (
        <AppText color="textSecondary" align="center" style={{ padding: SPACING.cardPadding }}>
          {translate('summary.empty')}
        </AppText>
      )}
    </ScrollScreen>
  );
}
