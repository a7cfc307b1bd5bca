import type { ReactElement, ReactNode } from 'react';

import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import type { FigureSource } from '@/features/summary/domain/figureSource';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';

import { AttentionCards } from './AttentionCards';
import { MetricCards } from './MetricCards';
import { NetCard } from './NetCard';
import { RecentReceipts } from './RecentReceipts';
import { SearchButton } from './SearchButton';

export interface DashboardLayoutProps {
  source: FigureSource;
  context: ReportContext;
  yearPicker: ReactNode;
  areaPicker: ReactNode;
}

export function SingleColumnDashboard({
  source,
  context,
  yearPicker,
  areaPicker,
}: DashboardLayoutProps): ReactElement {
  const header = (
    <LargeScreenHeader
      title={context.localizer.translate('dashboard.title')}
      actions={
        <>
          {yearPicker}
          <SearchButton />
        </>
      }
    />
  );

  return (
    <ScrollScreen header={header}>
      {areaPicker}
      <NetCard context={context} />
      <MetricCards context={context} />
      <AttentionCards source={source} />
      <RecentReceipts receipts={source.receipts} />
    </ScrollScreen>
  );
}
