import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { Receipt } from '@/core/records/receipt';
import { findFiledPayment, findFilelessEntry } from '@/features/receipts/domain/paymentMatches';
import { isInInbox } from '@/features/receipts/domain/receiptLists';
import { useOpenReceipt } from '@/features/receipts/presentation/useOpenReceipt';
import { useReceiptLabels } from '@/features/receipts/presentation/useReceiptLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { AttachToEntrySheet } from './AttachToEntrySheet';

interface PaymentMatchBannerProps {
  /** The edited receipt, with the form's current values. */
  receipt: Receipt;
  /** Called after `receipt` has been merged into another one and moved to the trash. */
  onAttached: () => void;
}

function FilelessEntryBanner({
  entry,
  receipt,
  onAttached,
}: PaymentMatchBannerProps & { entry: Receipt }): ReactElement {
  const { translate } = useLocalizer();
  const { title, date } = useReceiptLabels(entry);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        icon="paperclip"
        title={translate('recurring.match.title')}
        message={translate('recurring.match.filelessEntry', { name: title, date })}
        action={{
          label: translate('recurring.attach.offer'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <AttachToEntrySheet
        isVisible={isSheetVisible}
        importedReceipt={receipt}
        entry={entry}
        onClose={() => setIsSheetVisible(false)}
        onAttached={onAttached}
      />
    </>
  );
}

function FiledPaymentBanner({ payment }: { payment: Receipt }): ReactElement {
  const { translate } = useLocalizer();
  const { title, date } = useReceiptLabels(payment);
  const openReceipt = useOpenReceipt();

  return (
    <Banner
      tone="warning"
      title={translate('recurring.match.title')}
      message={translate('recurring.match.filedPayment', { name: title, date })}
      action={{
        label: translate('receipts.duplicate.openExisting'),
        onPress: () => openReceipt(payment),
      }}
    />
  );
}

/** Warns if filing an Inbox receipt may count its payment twice. */
export function PaymentMatchBanner({
  receipt,
  onAttached,
}: PaymentMatchBannerProps): ReactElement | null {
  const receipts = useRecords(useServices().database.receipts);
  if (!isInInbox(receipt)) return null;

  const entry = findFilelessEntry(receipt, receipts);
  if (entry) return <FilelessEntryBanner entry={entry} receipt={receipt} onAttached={onAttached} />;

  const payment = findFiledPayment(receipt, receipts);
  return payment && <FiledPaymentBanner payment={payment} />;
}
