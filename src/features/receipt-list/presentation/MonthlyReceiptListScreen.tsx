import type { ReactElement } from 'react';

import type { CalendarDate } from '@/core/calendarDate';
import type { Receipt } from '@/core/records/receipt';
import type { ReceiptRowProps } from '@/features/receipts/presentation/ReceiptRow';
import { useOpenReceipt } from '@/features/receipts/presentation/useOpenReceipt';

import { MonthHeader } from './MonthHeader';
import {
  SelectableListScreen,
  type SelectableListScreenProps,
} from './selection/SelectableListScreen';
import { SelectableReceiptRow } from './selection/SelectableReceiptRow';
import { groupByMonth, type MonthlyListItem, type ReceiptEntry } from '../domain/groupByMonth';

interface MonthlyReceiptListScreenProps extends Omit<
  SelectableListScreenProps<MonthlyListItem>,
  'data' | 'renderItem'
> {
  entries: readonly ReceiptEntry[];
  /** Returns the date that decides a receipt's month. Defaults to `receipt.date`. */
  getDate?: (receipt: Receipt) => CalendarDate | null;
  rowDetail?: ReceiptRowProps['detail'];
}

export function MonthlyReceiptListScreen({
  entries,
  getDate,
  rowDetail,
  selection,
  ...screenProps
}: MonthlyReceiptListScreenProps): ReactElement {
  const openReceipt = useOpenReceipt();
  const items = groupByMonth(entries, getDate);

  return (
    <SelectableListScreen
      {...screenProps}
      selection={selection}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'month' ? (
          <MonthHeader month={item} />
        ) : (
          <SelectableReceiptRow
            receipt={item.receipt}
            countedAmount={item.amount}
            detail={rowDetail}
            isFirst={item.isFirst}
            isLast={item.isLast}
            selection={selection}
            onOpen={openReceipt}
          />
        )
      }
    />
  );
}
