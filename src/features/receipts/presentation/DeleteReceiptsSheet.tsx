import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { deleteReceipts } from '../data/deleteReceipts';
import { restoreReceipts } from '../data/restoreReceipts';
import { TRASH_RETENTION_DAYS } from '../domain/trash';

interface DeleteReceiptsSheetProps extends SheetVisibilityProps {
  receiptIds: readonly string[];
  /** Called after `onClose`. */
  onDeleted: () => void;
}

/** Asks for confirmation, moves the receipts to the trash and offers Undo. */
export function DeleteReceiptsSheet({
  isVisible,
  receiptIds,
  onClose,
  onDeleted,
}: DeleteReceiptsSheetProps): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const count = receiptIds.length;

  const [undoDeletion] = useAsyncAction(() => restoreReceipts(services, receiptIds));
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await deleteReceipts(services, receiptIds);
    onClose();
    onDeleted();
    showSuccess(translate('receipts.deletion.done', { count }), {
      label: translate('common.undo'),
      onPress: undoDeletion,
    });
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      icon="trash-can-outline"
      tone="error"
      title={translate('receipts.deletion.title', { count })}
      message={translate('receipts.deletion.message', { dayCount: TRASH_RETENTION_DAYS })}
      actions={[
        {
          label: translate('receipts.deletion.confirm', { count }),
          variant: 'destructive',
          isLoading: isDeleting,
          onPress: confirmDeletion,
        },
        { label: translate('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    />
  );
}
