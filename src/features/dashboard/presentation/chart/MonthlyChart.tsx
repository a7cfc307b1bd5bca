import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';

import { createBalance } from '@/features/summary/domain/balance';
import type { Totals } from '@/features/summary/domain/calculateTotals';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { PHONE_CHART_LAYOUT, TABLET_CHART_LAYOUT } from './chartStyles';
import { MonthColumn } from './MonthColumn';
import { MonthHighlight } from './MonthHighlight';
import { useMonthSelection } from './useMonthSelection';
import { ValueAxis } from './ValueAxis';
import { createChartScale, getPlotOffset } from '../../domain/chartScale';
import { formatTick } from '../../domain/formatTick';

const PLOT_STYLE: ViewStyle = { flex: 1, flexDirection: 'row' };

interface MonthlyChartProps extends Pick<Totals, 'months' | 'currency'> {
  selectedMonthIndex: number;
  onSelectMonth: (monthIndex: number) => void;
}

export function MonthlyChart({
  months,
  currency,
  selectedMonthIndex,
  onSelectMonth,
}: MonthlyChartProps): ReactElement {
  const localizer = useLocalizer();
  const layout = useLayout().isTablet ? TABLET_CHART_LAYOUT : PHONE_CHART_LAYOUT;
  const { gesture, onPlotLayout, accessibilityProps } = useMonthSelection(
    selectedMonthIndex,
    onSelectMonth,
  );

  const { translate, formatMonth, formatMoney } = localizer;
  const { income, expenses } = months[selectedMonthIndex] ?? createBalance();
  const scale = createChartScale(months.flatMap((month) => [month.income, month.expenses]));
  const ticks = scale.ticks.map((amount) => ({
    label: formatTick(amount, currency, localizer),
    top: layout.plotHeight - getPlotOffset(amount, scale, layout.plotHeight),
  }));

  return (
    <Container
      {...accessibilityProps}
      aria-label={translate('dashboard.chart.label')}
      aria-valuetext={translate('dashboard.chart.value', {
        month: formatMonth(selectedMonthIndex, 'long'),
        income: formatMoney(income, currency),
        expenses: formatMoney(expenses, currency),
      })}
    >
      <GestureDetector gesture={gesture}>
        <View style={PLOT_STYLE} onLayout={onPlotLayout}>
          {ticks.map(({ label, top }) => (
            <GridLine key={label} style={{ top }} />
          ))}
          <MonthHighlight monthIndex={selectedMonthIndex} />
          {months.map((balance, monthIndex) => (
            <MonthColumn
              key={monthIndex}
              monthIndex={monthIndex}
              balance={balance}
              scale={scale}
              layout={layout}
              isSelected={monthIndex === selectedMonthIndex}
            />
          ))}
        </View>
      </GestureDetector>
      <ValueAxis ticks={ticks} />
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: 8px;
  margin-top: 14px;
`;

const GridLine = styled.View`
  position: absolute;
  right: 0;
  left: 0;
  height: 1px;
  background-color: ${selectColor('onGradientMuted')};
`;
