import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { type DeletedReceipt, getRemainingDayCount } from '@/features/receipts/domain/trash';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useClockValue } from '@/infrastructure/services/useClockValue';

const WARNING_DAY_COUNT = 3;

export function RemainingDaysLabel({ receipt }: { receipt: DeletedReceipt }): ReactElement {
  const { translate } = useLocalizer();
  const count = useClockValue((now) => getRemainingDayCount(receipt, now));

  return (
    <AppText variant="caption" color={count > WARNING_DAY_COUNT ? 'textSecondary' : 'errorText'}>
      {translate('receiptList.trash.remainingDays', { count })}
    </AppText>
  );
}
