import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import type { Direction } from '@/core/records/fields';
import { createBalance } from '@/features/summary/domain/balance';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';
import { useOpenFigure } from '@/features/summary/presentation/useOpenFigure';
import { SIZES } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { SERIES_COLORS } from './chartStyles';
import { listDirectionAmounts } from '../../domain/listDirectionAmounts';

interface MonthLegendProps {
  context: ReportContext;
  monthIndex: number;
}

/** Names the chart's series with the amounts of one month. Each opens its receipts. */
export function MonthLegend({ context, monthIndex }: MonthLegendProps): ReactElement {
  const openFigure = useOpenFigure();
  const { isStacked } = useLayout();
  const { totals, scope } = context;
  const { translate, formatMonth, formatRoundedMoney } = context.localizer;
  const balance = totals.months[monthIndex] ?? createBalance();

  function openMonth(title: string, direction?: Direction): void {
    openFigure(title, {
      area: scope.area,
      period: { type: 'month', year: scope.period.year, monthIndex },
      figure: { type: 'result', direction },
    });
  }

  return (
    <Container isWrapping={isStacked}>
      <LegendButton
        aria-label={translate('dashboard.chart.openMonth', {
          month: formatMonth(monthIndex, 'long'),
        })}
        onPress={() => openMonth(translate('tax.terms.balance'))}
      >
        <AppText variant="fieldLabel" weight={600} color="onGradient">
          {formatMonth(monthIndex, 'short')}
        </AppText>
        <Icon name="chevron-right" size={16} color="onGradient" />
      </LegendButton>
      {listDirectionAmounts(balance).map(({ direction, labelKey, amount }) => (
        <LegendButton key={direction} onPress={() => openMonth(translate(labelKey), direction)}>
          <Swatch $direction={direction} />
          <AppText variant="fieldLabel" color="onGradientSecondary">
            {`${translate(labelKey)} ${formatRoundedMoney(amount, totals.currency)}`}
          </AppText>
        </LegendButton>
      ))}
    </Container>
  );
}

/** The touch targets extend into the card's padding. */
const Container = styled(Row)`
  column-gap: 10px;
  margin: -2px -14px -14px 0;
`;

const LegendButton = styled(Touchable)`
  min-width: ${SIZES.touchTarget}px;
  max-width: 100%;
  min-height: ${SIZES.touchTarget}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
`;

const Swatch = styled.View<{ $direction: Direction }>`
  width: 8px;
  height: 8px;
  margin-right: 4px;
  border-radius: 3px;
  background-color: ${({ theme, $direction }) => theme.colors[SERIES_COLORS[$direction]]};
`;
