import type { ReactElement } from 'react';

import { TotalCard } from '@/components/cards/TotalCard';
import { joinLabels } from '@/core/joinLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useLinePressHandler } from './useLinePressHandler';
import type { SummaryReport } from '../domain/report/summaryReport';

export function ResultCard({ report }: { report: SummaryReport }): ReactElement {
  const { formatMoney } = useLocalizer();
  const getPressHandler = useLinePressHandler();
  const { result, resultDetails } = report;

  return (
    <TotalCard
      label={joinLabels(result.label.text, result.label.nativeText)}
      amount={result.amount}
      formatAmount={(amount) => formatMoney(amount, result.currency)}
      onPress={getPressHandler(result)}
      details={resultDetails.map((line) => ({
        label: line.label.text,
        secondaryLabel: line.label.nativeText,
        value: formatMoney(line.amount, line.currency),
        onPress: getPressHandler(line),
      }))}
    />
  );
}
