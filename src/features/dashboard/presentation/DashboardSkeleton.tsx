import times from 'lodash/times';
import type { ReactElement } from 'react';

import { Card } from '@/components/cards/Card';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonBlock } from '@/components/feedback/SkeletonBlock';
import { SkeletonRows } from '@/components/feedback/SkeletonRows';
import { Column } from '@/components/layout/Column';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Row } from '@/components/layout/Row';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

const BAR_HEIGHTS = [44, 52, 70, 56, 64, 80, 52, 44, 74, 82, 92, 56];
const METRIC_COUNT = 3;
const ROW_COUNT = 5;

/** Has no text, because the user's language is part of the data that is still loading. */
export function DashboardSkeleton(): ReactElement {
  const { screenMargin } = useLayout();

  return (
    <ScreenFrame>
      <Column flex={1} style={{ paddingHorizontal: screenMargin, overflow: 'hidden' }}>
        <Skeleton>
          <Row gap={8} style={{ height: SIZES.header }}>
            <Column flex={1}>
              <SkeletonBlock width={140} height={28} />
            </Column>
            <SkeletonBlock width={86} height={SIZES.touchTarget} radius="full" />
            <SkeletonBlock width={SIZES.touchTarget} height={SIZES.touchTarget} radius="full" />
          </Row>
          <SkeletonBlock height={SIZES.touchTarget} radius="control" />
          <Card padding={20} gap={12} style={{ borderRadius: RADIUS.sheet }}>
            <SkeletonBlock width={80} height={12} />
            <SkeletonBlock width={190} height={32} />
            <Row align="flex-end" justify="space-between" style={{ height: 122 }}>
              {BAR_HEIGHTS.map((height, index) => (
                <SkeletonBlock key={index} width={16} height={height} />
              ))}
            </Row>
          </Card>
          <EqualColumns>
            {times(METRIC_COUNT, (index) => (
              <Card key={index} padding={14} gap={12}>
                <SkeletonBlock width="64%" height={12} />
                <SkeletonBlock height={16} />
              </Card>
            ))}
          </EqualColumns>
          <Column style={{ paddingVertical: 8 }}>
            <SkeletonBlock width={128} height={16} />
          </Column>
          <SkeletonRows rowCount={ROW_COUNT} />
        </Skeleton>
      </Column>
    </ScreenFrame>
  );
}
