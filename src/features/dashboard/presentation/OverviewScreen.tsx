import { type ReactElement, useState } from 'react';

import { YearPicker } from '@/components/selection/YearPicker';
import type { AreaFilter } from '@/core/figureQuery';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { AreaPicker } from '@/features/summary/presentation/AreaPicker';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { useReportContext } from '@/features/summary/presentation/useReportContext';
import { useTaxYear } from '@/features/summary/presentation/useTaxYear';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { EmptyDashboard } from './EmptyDashboard';
import { SingleColumnDashboard } from './SingleColumnDashboard';
import { TwoColumnDashboard } from './TwoColumnDashboard';

const DASHBOARD_AREAS: readonly AreaFilter[] = ['overall', 'business', 'private'];

export function OverviewScreen(): ReactElement {
  const { isWide, isStacked } = useLayout();
  const source = useFigureSource();
  const taxYear = useTaxYear(source);
  const [area, setArea] = useState<AreaFilter>('overall');
  const context = useReportContext(source, { period: { type: 'year', year: taxYear.year }, area });

  if (!source.receipts.some(isActiveRecord)) return <EmptyDashboard />;

  const Layout = isWide && !isStacked ? TwoColumnDashboard : SingleColumnDashboard;
  return (
    <Layout
      source={source}
      context={context}
      yearPicker={<YearPicker {...taxYear} />}
      areaPicker={<AreaPicker area={area} areas={DASHBOARD_AREAS} onChange={setArea} />}
    />
  );
}
