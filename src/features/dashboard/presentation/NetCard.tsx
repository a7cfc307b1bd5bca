import { useNavigation } from '@react-navigation/native';
import findLastIndex from 'lodash/findLastIndex';
import { type ReactElement, useState } from 'react';

import { TotalCard } from '@/components/cards/TotalCard';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';
import { useExcludedNote } from '@/features/summary/presentation/useExcludedNote';
import { useOpenFigure } from '@/features/summary/presentation/useOpenFigure';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';

import { MonthLegend } from './chart/MonthLegend';
import { MonthlyChart } from './chart/MonthlyChart';

export function NetCard({ context }: { context: ReportContext }): ReactElement {
  const { totals, scope, taxSettings } = context;
  const { translate, formatMoney } = context.localizer;
  const navigation = useNavigation();
  const openFigure = useOpenFigure();
  const excludedNote = useExcludedNote(scope, totals.excludedReceipts.length);
  const [chosenMonthIndex, setChosenMonthIndex] = useState<number | null>(null);

  const { year } = scope.period;
  const vatNote = translate(getTaxNameKey(taxSettings, 'included'));
  const latestMonthIndex = findLastIndex(totals.months, (month) => month.receiptCount > 0);
  const monthIndex = chosenMonthIndex ?? Math.max(latestMonthIndex, 0);

  return (
    <TotalCard
      label={translate('dashboard.net', { year, vatNote })}
      amount={totals.result.net}
      formatAmount={(amount) => formatMoney(amount, totals.currency)}
      onPress={() =>
        openFigure(translate('tax.terms.balance'), { ...scope, figure: { type: 'result' } })
      }
      note={excludedNote}
      action={{
        label: translate('dashboard.summary'),
        onPress: () => navigation.navigate('Summary', { year, area: scope.area }),
      }}
    >
      <MonthlyChart
        months={totals.months}
        currency={totals.currency}
        selectedMonthIndex={monthIndex}
        onSelectMonth={setChosenMonthIndex}
      />
      <MonthLegend context={context} monthIndex={monthIndex} />
    </TotalCard>
  );
}
