import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/lists/ListRow';
import { joinLabels } from '@/core/joinLabels';
import type { MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';

import { CountedAmount } from './CountedAmount';
import { getReceiptIcon } from './getReceiptIcon';
import { ReceiptAmount } from './ReceiptAmount';
import { ReceiptBadge } from './ReceiptBadge';
import { useReceiptLabels } from './useReceiptLabels';

export interface ReceiptRowProps extends Partial<ListRowProps> {
  receipt: Receipt;
  /** The label after the date. */
  detail?: 'folder' | 'category';
  /** What the receipt adds to the list's total. Null shows the printed total. */
  countedAmount?: MinorUnits | null;
  /** Replaces the `ReceiptBadge` below the amount. */
  badge?: ReactElement;
}

export function ReceiptRow({
  receipt,
  detail = 'folder',
  countedAmount = null,
  badge,
  ...rowProps
}: ReceiptRowProps): ReactElement {
  const labels = useReceiptLabels(receipt);

  return (
    <ListRow
      isTruncated
      icon={getReceiptIcon(receipt)}
      tone={receipt.status === 'inbox' ? 'neutral' : receipt.area}
      title={labels.title}
      subtitle={joinLabels(labels.date, labels[detail])}
      trailing={
        <>
          {countedAmount === null ? (
            <ReceiptAmount receipt={receipt} />
          ) : (
            <CountedAmount receipt={receipt} amount={countedAmount} />
          )}
          {badge ?? <ReceiptBadge receipt={receipt} />}
        </>
      }
      {...rowProps}
    />
  );
}
