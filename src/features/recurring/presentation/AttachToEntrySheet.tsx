import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import type { Receipt } from '@/core/records/receipt';
import { ReceiptPreviewCard } from '@/features/receipts/presentation/ReceiptPreviewCard';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { attachToEntry } from '../data/attachToEntry';

interface AttachToEntrySheetProps extends SheetVisibilityProps {
  importedReceipt: Receipt;
  entry: Receipt;
  onAttached: () => void;
}

export function AttachToEntrySheet({
  importedReceipt,
  entry,
  onAttached,
  ...visibilityProps
}: AttachToEntrySheetProps): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess, showError } = useToast();
  const { onClose } = visibilityProps;

  const [confirmAttachment, isSaving] = useAsyncAction(async () => {
    const result = await attachToEntry(services, importedReceipt, entry.id);
    onClose();
    if (result.kind === 'receiptChanged') {
      showError(translate('recurring.attach.changed'));
      return;
    }
    showSuccess(translate('recurring.attach.done'));
    onAttached();
  });

  return (
    <ConfirmSheet
      {...visibilityProps}
      icon="paperclip"
      title={translate('recurring.attach.title')}
      message={translate('recurring.attach.message')}
      actions={[
        {
          label: translate('recurring.attach.confirm'),
          isLoading: isSaving,
          onPress: confirmAttachment,
        },
        { label: translate('recurring.attach.keepBoth'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <ReceiptPreviewCard receipt={entry} />
    </ConfirmSheet>
  );
}
