import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { SignedAmount } from '@/components/text/SignedAmount';
import type { MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { applyDirectionSign } from '../domain/signedAmounts';

interface CountedAmountProps {
  receipt: Receipt;
  /** In the base currency, without the sign of the direction. */
  amount: MinorUnits;
}

/** What a receipt adds to a figure, above its printed total if the two differ. */
export function CountedAmount({ receipt, amount }: CountedAmountProps): ReactElement {
  const { formatMoney } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const { grossAmount, currency, direction } = receipt;
  const isPrintedTotal = currency === baseCurrency && grossAmount === amount;

  return (
    <>
      <SignedAmount amount={applyDirectionSign(amount, direction)} currency={baseCurrency} />
      {!isPrintedTotal && grossAmount !== null && (
        <AppText variant="fieldLabel" color="textSecondary" numberOfLines={1}>
          {formatMoney(grossAmount, currency)}
        </AppText>
      )}
    </>
  );
}
