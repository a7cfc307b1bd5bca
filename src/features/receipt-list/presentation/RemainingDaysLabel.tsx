import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { type DeletedReceipt, getRemainingDayCount } from '@/features/receipts/domain/trash';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

const WARNING_DAY_COUNT = 3;

export function RemainingDaysLabel({ receipt }: { receipt: DeletedReceipt }): ReactElement {
  const { clock } = useServices();
  const { translate } = useLocalizer();
  const count = getRemainingDayCount(receipt, clock.getTimestamp());

  return (
    <AppText variant="caption" color={count > WARNING_DAY_COUNT ? 'textSecondary' : 'errorText'}>
      {translate('receiptList.trash.remainingDays', { count })}
    </AppText>
  );
}
