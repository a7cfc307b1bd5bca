import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { SIZES } from '@/infrastructure/theme/metrics';

import { GradientCard } from './GradientCard';
import { type TotalCardDetail, TotalCardDetails } from './TotalCardDetails';
import { type LabeledAction, LinkButton } from '../buttons/LinkButton';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AnimatedAmount, type FormattableAmount } from '../text/AnimatedAmount';
import { AppText } from '../text/AppText';
import { IconLabel } from '../text/IconLabel';

interface TotalCardProps extends FormattableAmount {
  label: string;
  /** Makes the amount a button. */
  onPress?: () => void;
  action?: LabeledAction;
  /** A link that qualifies the amount, such as the count of receipts that it omits. */
  note?: LabeledAction;
  /** Shown beside the amount. */
  trailing?: ReactNode;
  details?: TotalCardDetail[];
  children?: ReactNode;
}

export function TotalCard({
  label,
  amount,
  formatAmount,
  onPress,
  action,
  note,
  trailing,
  details = [],
  children,
}: TotalCardProps): ReactElement {
  const amountText = (
    <AnimatedAmount
      variant="display"
      color="onGradient"
      fullSizeLength={trailing ? 9 : 14}
      amount={amount}
      formatAmount={formatAmount}
    />
  );

  return (
    <GradientCard>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <LabelRow gap={8} justify="space-between">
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
          </LabelRow>
          <AmountRow justify="space-between" isWrapping>
            {onPress ? (
              <AmountButton
                aria-label={`${label}: ${formatAmount(amount)}`}
                onPress={() => onPress()}
              >
                {amountText}
              </AmountButton>
            ) : (
              amountText
            )}
            {note && (
              <NoteButton aria-label={note.label} onPress={() => note.onPress()}>
                <IconLabel
                  icon="alert-circle-outline"
                  variant="fieldLabel"
                  color="onGradientSecondary"
                >
                  {note.label}
                </IconLabel>
              </NoteButton>
            )}
          </AmountRow>
        </Column>
        {trailing}
      </Row>
      {children}
      {details.length > 0 && <TotalCardDetails details={details} />}
    </GradientCard>
  );
}

/** The action's touch target overlaps the next row, and takes precedence there. */
const LabelRow = styled(Row)`
  z-index: 1;
`;

const AmountRow = styled(Row)`
  column-gap: 8px;
`;

const AmountButton = styled(Touchable)`
  max-width: 100%;
  min-height: ${SIZES.touchTarget}px;
  justify-content: center;
  margin: -1px 0;
`;

const NoteButton = styled(Touchable)`
  max-width: 100%;
  margin: -12px 0;
  padding: 14px 0;
`;
