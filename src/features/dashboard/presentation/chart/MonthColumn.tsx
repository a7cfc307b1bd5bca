import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/text/AppText';
import type { Balance } from '@/features/summary/domain/balance';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { DURATIONS } from '@/infrastructure/theme/motion';

import { ChartBar } from './ChartBar';
import { AXIS_TEXT_PROPS, type ChartLayout } from './chartStyles';
import { type ChartScale, getBarHeight, getPlotOffset } from '../../domain/chartScale';

interface MonthColumnProps {
  monthIndex: number;
  balance: Balance;
  scale: ChartScale;
  layout: ChartLayout;
  isSelected: boolean;
}

export function MonthColumn({
  monthIndex,
  balance,
  scale,
  layout,
  isSelected,
}: MonthColumnProps): ReactElement {
  const { formatMonth } = useLocalizer();
  const { plotHeight, barWidth, monthFormat } = layout;
  const barProps = { width: barWidth, delay: monthIndex * DURATIONS.chartStagger };

  return (
    <Container>
      <Bars style={{ height: plotHeight, bottom: getPlotOffset(0, scale, plotHeight) }}>
        <ChartBar
          {...barProps}
          direction="income"
          height={getBarHeight(balance.income, scale, plotHeight)}
        />
        <ChartBar
          {...barProps}
          direction="expense"
          height={getBarHeight(balance.expenses, scale, plotHeight)}
        />
      </Bars>
      <AppText
        {...AXIS_TEXT_PROPS}
        align="center"
        weight={isSelected ? 700 : 400}
        color={isSelected ? 'onGradient' : 'onGradientSecondary'}
      >
        {formatMonth(monthIndex, monthFormat)}
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  gap: 5px;
`;

const Bars = styled.View`
  flex-direction: row;
  align-items: flex-end;
  justify-content: center;
  gap: 2px;
  padding: 0 2px;
`;
