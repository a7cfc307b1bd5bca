import type { ReactElement } from 'react';

import type { CurrencyCode } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { AmountText, type AmountTextProps } from './AmountText';

interface SignedAmountProps extends Omit<AmountTextProps, 'children'> {
  /** Positive for income, negative for an expense. */
  amount: MinorUnits;
  currency: CurrencyCode;
}

export function SignedAmount({ amount, currency, ...textProps }: SignedAmountProps): ReactElement {
  const { formatSignedMoney } = useLocalizer();

  return (
    <AmountText color={amount > 0 ? 'successText' : 'text'} {...textProps}>
      {formatSignedMoney(amount, currency)}
    </AmountText>
  );
}
