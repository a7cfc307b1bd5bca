import type { ReactElement } from 'react';

import type { MinorUnits } from '@/core/money';

import { AmountText, type AmountTextProps } from './AmountText';
import { useAnimatedInteger } from './useAnimatedInteger';

export interface FormattableAmount {
  amount: MinorUnits;
  formatAmount: (amount: MinorUnits) => string;
}

export function AnimatedAmount({
  amount,
  formatAmount,
  ...textProps
}: FormattableAmount & Omit<AmountTextProps, 'children'>): ReactElement {
  const displayedAmount = useAnimatedInteger(amount);

  return (
    <AmountText isTabular={displayedAmount !== amount} {...textProps}>
      {formatAmount(displayedAmount)}
    </AmountText>
  );
}
