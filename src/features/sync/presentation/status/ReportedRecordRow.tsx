import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { ListRow } from '@/components/lists/ListRow';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { DocumentKey } from '@/infrastructure/services/syncServices';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecord } from '@/infrastructure/storage/useRecords';

import type { ReportedRecord } from '../../domain/syncState';
import { useSyncAction } from '../useSyncAction';
import { useSyncSelector } from '../useSyncSelector';

function useRecordTitle({ collection, id }: DocumentKey): string {
  const { translate } = useLocalizer();
  const { database } = useServices();
  const receipt = useRecord(database.receipts, id);
  const folder = useRecord(database.folders, id);
  const trip = useRecord(database.trips, id);

  if (collection === 'recurringEntries' || collection === 'taxSettings') {
    return translate(`sync.reports.${collection}`);
  }
  if (receipt) return receipt.merchant || translate('receipts.untitled');
  if (trip) return `${trip.from} – ${trip.to}`;
  return folder?.name ?? translate('sync.reports.unknownRecord');
}

export function ReportedRecordRow({ report }: { report: ReportedRecord }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const title = useRecordTitle(report);
  const receipt = useRecord(useServices().database.receipts, report.id);
  const dismissReport = useSyncSelector((state) => state.dismissReport);
  const [startDismissal, isDismissing] = useSyncAction(() => dismissReport(report));

  // A damaged download is never read again, so no later run would clear its report.
  const isDismissible = report.problem === 'invalid';
  const isOpenable = !isDismissible && receipt !== null && isActiveRecord(receipt);

  return (
    <ListRow
      isCompact
      icon="alert-outline"
      tone="warning"
      title={title}
      subtitle={translate(`sync.reports.problems.${report.problem}`)}
      hasChevron={isOpenable}
      onPress={
        isOpenable
          ? () => navigation.navigate('ReceiptEditor', { receiptId: report.id })
          : undefined
      }
      accessory={
        isDismissible && (
          <IconButton
            variant="plain"
            icon="close"
            label={translate('sync.reports.dismiss')}
            isLoading={isDismissing}
            onPress={startDismissal}
          />
        )
      }
    />
  );
}
