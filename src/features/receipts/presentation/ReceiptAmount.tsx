import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { SignedAmount } from '@/components/text/SignedAmount';
import type { Receipt } from '@/core/records/receipt';

import { applyDirectionSign } from '../domain/signedAmounts';

/** The total as printed, in the receipt's own currency. */
export function ReceiptAmount({ receipt }: { receipt: Receipt }): ReactElement {
  const { grossAmount, direction, currency } = receipt;

  if (grossAmount === null) return <AppText color="textSecondary">–</AppText>;
  return <SignedAmount amount={applyDirectionSign(grossAmount, direction)} currency={currency} />;
}
