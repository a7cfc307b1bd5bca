import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/badges/StatusBadge';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { ReceiptAmount } from '@/features/receipts/presentation/ReceiptAmount';
import { ReceiptRow } from '@/features/receipts/presentation/ReceiptRow';
import { useOpenReceipt } from '@/features/receipts/presentation/useOpenReceipt';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { FileProblem } from '../domain/listFileProblems';

export function FileProblemRow({ receipt, condition }: FileProblem): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const openReceipt = useOpenReceipt();

  return (
    <ReceiptRow
      receipt={receipt}
      onPress={() =>
        isActiveRecord(receipt) ? openReceipt(receipt) : navigation.navigate('RecentlyDeleted')
      }
      trailing={
        <>
          <ReceiptAmount receipt={receipt} />
          <StatusBadge
            label={translate(`dataCheck.problems.${condition}`)}
            tone={condition === 'damaged' ? 'error' : 'warning'}
          />
        </>
      }
    />
  );
}
