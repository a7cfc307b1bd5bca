import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { CurrencyCode } from '@/core/currencies';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { isRateMissing } from '@/features/receipts/domain/conversion';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

/** Counts the receipts that need a rate after a change to `baseCurrency`. Hidden at zero. */
export function ConversionWarning({
  baseCurrency,
}: {
  baseCurrency: CurrencyCode;
}): ReactElement | null {
  const { translate } = useLocalizer();
  const receipts = useRecords(useServices().database.receipts);
  const count = receipts.filter(
    (receipt) => isActiveRecord(receipt) && isRateMissing(receipt, baseCurrency),
  ).length;

  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="swap-horizontal"
      title={translate('settings.currency.warningTitle', { count })}
      message={translate('settings.currency.warningMessage')}
    />
  );
}
