import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { CARD_SHADOW_STYLE, CARD_SURFACE_CSS } from './cardStyles';
import { Touchable } from '../buttons/Touchable';
import { IconTile } from '../icons/IconTile';
import { Row } from '../layout/Row';
import type { AmountTextProps } from '../text/AmountText';
import { AnimatedAmount, type FormattableAmount } from '../text/AnimatedAmount';
import { AppText } from '../text/AppText';

interface MetricCardProps extends FormattableAmount, Pick<AmountTextProps, 'sizingLength'> {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  /** `row` is the larger, single-line form for tablets and for long amounts. */
  layout?: 'tile' | 'row';
}

export function MetricCard({
  label,
  icon,
  tone,
  onPress,
  layout = 'tile',
  ...amountProps
}: MetricCardProps): ReactElement {
  const { isTablet } = useLayout();
  const buttonProps = {
    'aria-label': `${label}: ${amountProps.formatAmount(amountProps.amount)}`,
    style: CARD_SHADOW_STYLE,
    onPress: () => onPress(),
  };

  if (layout === 'row') {
    return (
      <RowCard {...buttonProps}>
        <IconTile icon={icon} tone={tone} />
        <AppText weight={500} color="textSecondary" style={{ flex: 1 }}>
          {label}
        </AppText>
        <AnimatedAmount
          variant={isTablet ? 'title' : 'heading'}
          fullSizeLength={isTablet ? 11 : 15}
          {...amountProps}
        />
      </RowCard>
    );
  }

  return (
    <TileCard {...buttonProps}>
      <Row gap={6}>
        <IconTile icon={icon} tone={tone} size={20} />
        <AppText variant="fieldLabel" weight={500} color="textSecondary">
          {label}
        </AppText>
      </Row>
      <AnimatedAmount fullSizeLength={isTablet ? 16 : 10} {...amountProps} />
    </TileCard>
  );
}

const RowCard = styled(Touchable)`
  ${CARD_SURFACE_CSS}
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px;
`;

const TileCard = styled(Touchable)`
  ${CARD_SURFACE_CSS}
  flex-grow: 1;
  justify-content: space-between;
  gap: 6px;
  padding: 10px 4px 10px 10px;
`;
