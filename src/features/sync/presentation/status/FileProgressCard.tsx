import type { ReactElement } from 'react';

import { Card } from '@/components/cards/Card';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useSyncSelector } from '../useSyncSelector';

export function FileProgressCard(): ReactElement | null {
  const { translate, formatNumber } = useLocalizer();
  const fileProgress = useSyncSelector((state) => state.fileProgress);
  if (fileProgress === null) return null;

  const { completedCount, totalCount } = fileProgress;
  const label = translate('sync.status.files');
  return (
    <Card gap={12}>
      <Column>
        <AppText weight={500}>{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {translate('sync.status.fileProgress', {
            completed: formatNumber(completedCount),
            total: formatNumber(totalCount),
          })}
        </AppText>
      </Column>
      <ProgressBar label={label} progress={completedCount / totalCount} />
    </Card>
  );
}
