import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { selectColor } from '@/infrastructure/theme/selectColor';

import { GradientCard } from './GradientCard';
import { type LabeledAction, LinkButton } from '../buttons/LinkButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AmountText } from '../text/AmountText';
import { AnimatedAmount, type FormattableAmount } from '../text/AnimatedAmount';
import { AppText } from '../text/AppText';

interface TotalCardProps extends FormattableAmount {
  label: string;
  action?: LabeledAction;
  /** Shown beside the amount. */
  trailing?: ReactNode;
  details?: { label: string; value: string }[];
  children?: ReactNode;
}

export function TotalCard({
  label,
  amount,
  formatAmount,
  action,
  trailing,
  details = [],
  children,
}: TotalCardProps): ReactElement {
  return (
    <GradientCard>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Row gap={8} justify="space-between">
            <AppText variant="label" weight={400} color="onGradientSecondary">
              {label}
            </AppText>
            {action && (
              <LinkButton
                {...action}
                variant="label"
                color="onGradient"
                trailingIcon="chevron-right"
                isInline
              />
            )}
          </Row>
          <AnimatedAmount
            variant="display"
            color="onGradient"
            fullSizeLength={trailing ? 9 : 14}
            amount={amount}
            formatAmount={formatAmount}
          />
        </Column>
        {trailing}
      </Row>
      {children}
      {details.length > 0 && (
        <Details gap={8} align="flex-end" isWrapping>
          {details.map((detail) => (
            <Detail key={detail.label} accessible>
              <AppText variant="fieldLabel" color="onGradientSecondary">
                {detail.label}
              </AppText>
              <AmountText color="onGradient">{detail.value}</AmountText>
            </Detail>
          ))}
        </Details>
      )}
    </GradientCard>
  );
}

const Details = styled(Row)`
  margin-top: 12px;
  padding-top: 12px;
  border-top-width: 1px;
  border-top-color: ${selectColor('onGradientMuted')};
`;

const Detail = styled.View`
  min-width: 28%;
  max-width: 100%;
  flex-grow: 1;
`;
