import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SPACING } from '@/infrastructure/theme/metrics';

import { AttentionCards } from './AttentionCards';
import { MetricCards } from './MetricCards';
import { NetCard } from './NetCard';
import { RecentReceipts } from './RecentReceipts';
import { SearchButton } from './SearchButton';
import type { DashboardLayoutProps } from './SingleColumnDashboard';
import { TopCategories } from './TopCategories';

export function TwoColumnDashboard({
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
          <AreaPickerFrame>{areaPicker}</AreaPickerFrame>
          {yearPicker}
          <SearchButton hasLabel />
        </>
      }
    />
  );

  return (
    <ScrollScreen header={header} isFullWidth>
      <Columns>
        <MainColumn>
          <NetCard context={context} />
          <RecentReceipts receipts={source.receipts} />
        </MainColumn>
        <SideColumn>
          <SideCards>
            <MetricCards context={context} />
            <AttentionCards source={source} />
          </SideCards>
          {context.totals.categories.expense.length > 0 && <TopCategories context={context} />}
        </SideColumn>
      </Columns>
    </ScrollScreen>
  );
}

const AreaPickerFrame = styled.View`
  width: 300px;
`;

const Columns = styled.View`
  flex-direction: row;
  gap: 16px;
`;

const MainColumn = styled.View`
  flex: 3;
  gap: ${SPACING.cardGap}px;
`;

const SideColumn = styled.View`
  flex: 2;
  gap: ${SPACING.cardGap}px;
`;

/** At least as high as `NetCard`, so that the headings below both are aligned. */
const SideCards = styled.View`
  min-height: 293px;
  gap: ${SPACING.cardGap}px;
`;
