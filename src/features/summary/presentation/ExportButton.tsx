import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import type { Period } from '@/core/figureQuery';
import { ProBadge } from '@/features/pro/presentation/ProBadge';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { formatPeriod } from '../domain/report/formatPeriod';

/** An export covers one quarter or a whole year, so a year-to-date `period` exports its year. */
export function ExportButton({ period }: { period: Period }): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { runProAction } = useProGate();
  const { year } = period;
  const quarter = period.type === 'quarter' ? period.quarter : undefined;
  const periodName = quarter === undefined ? year : formatPeriod(period, localizer);

  return (
    <ActionButton
      icon="export-variant"
      label={localizer.translate('summary.export', { period: periodName })}
      badge={<ProBadge />}
      onPress={() => runProAction(() => navigation.navigate('Export', { year, quarter }))}
    />
  );
}
