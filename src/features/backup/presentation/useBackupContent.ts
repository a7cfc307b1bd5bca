import { BYTES_PER_MEGABYTE } from '@/core/fileFormats';
import { joinLabels } from '@/core/joinLabels';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { useOriginalTotals } from './useOriginalTotals';

/** Describes what a backup would hold now. */
export function useBackupContent(): { description: string; isEmpty: boolean } {
  const { database } = useServices();
  const { translate, formatNumber } = useLocalizer();
  const receipts = useRecords(database.receipts);
  const receiptCount = receipts.filter(isActiveRecord).length;
  const tripCount = useRecords(database.trips).filter(isActiveRecord).length;
  const byteCount = useOriginalTotals(receipts)?.byteCount ?? 0;
  const megabytes = formatNumber(Math.ceil(byteCount / BYTES_PER_MEGABYTE));

  return {
    description: joinLabels(
      translate('common.receiptCount', { count: receiptCount }),
      translate('mileage.tripCount', { count: tripCount }),
      byteCount > 0 ? translate('backup.status.size', { megabytes }) : null,
    ),
    isEmpty: receiptCount + tripCount === 0,
  };
}
