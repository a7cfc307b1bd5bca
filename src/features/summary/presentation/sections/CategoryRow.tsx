import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { ProportionBar } from '@/components/feedback/ProportionBar';
import { IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Column';
import { AmountText } from '@/components/text/AmountText';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { Tone } from '@/infrastructure/theme/colors';
import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { CategoryLine } from '../../domain/report/summaryReport';
import { useLinePressHandler } from '../useLinePressHandler';

export function CategoryRow({ line, tone }: { line: CategoryLine; tone: Tone }): ReactElement {
  const { formatMoney, formatPercent } = useLocalizer();
  const { isStacked } = useLayout();
  const getPressHandler = useLinePressHandler();
  const { label, icon, fraction, amount, currency } = line;
  const percent = fraction * 100;
  const share =
    percent > 0 && percent < 1 ? `<${formatPercent(1)}` : formatPercent(Math.round(percent));

  return (
    <Container onPress={getPressHandler(line)}>
      {!isStacked && <IconTile icon={icon} tone={tone} size={32} />}
      <Column flex={1} gap={6}>
        <Column gap={isStacked ? 2 : 8} style={!isStacked && { flexDirection: 'row' }}>
          <Column flex={isStacked ? undefined : 1}>
            <AppText variant="label">
              {label.text}
              <AppText variant="fieldLabel" color="textSecondary">{`  ${share}`}</AppText>
            </AppText>
            {label.nativeText !== null && (
              <AppText variant="fieldLabel" color="textSecondary">
                {label.nativeText}
              </AppText>
            )}
          </Column>
          <AmountText variant="label">{formatMoney(amount, currency)}</AmountText>
        </Column>
        <ProportionBar fraction={fraction} />
      </Column>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.rowGap}px;
  padding: 9px ${SPACING.rowPadding}px;
`;
