import type { ReactElement } from 'react';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { DuplicateWarningSheet } from './DuplicateWarningSheet';
import { ReceiptPreviewCard } from './ReceiptPreviewCard';
import { useOpenReceipt } from './useOpenReceipt';
import type { Duplicate } from '../domain/duplicates';

interface DuplicateSheetProps {
  /** Null hides the sheet. */
  duplicate: Duplicate | null;
  isSaving?: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DuplicateSheet({
  duplicate,
  isSaving,
  onClose,
  onConfirm,
}: DuplicateSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const openReceipt = useOpenReceipt();

  function openExistingReceipt(): void {
    onClose();
    if (duplicate) openReceipt(duplicate.existingReceipt);
  }

  return (
    <DuplicateWarningSheet
      isVisible={duplicate !== null}
      onClose={onClose}
      title={translate('receipts.flags.duplicate')}
      message={duplicate ? translate(`receipts.duplicate.${duplicate.reason}`) : ''}
      alternativeAction={{
        label: translate('receipts.duplicate.openExisting'),
        onPress: openExistingReceipt,
      }}
      confirmAction={{
        label: translate('receipts.duplicate.saveAnyway'),
        isLoading: isSaving,
        onPress: onConfirm,
      }}
    >
      {duplicate && <ReceiptPreviewCard receipt={duplicate.existingReceipt} />}
    </DuplicateWarningSheet>
  );
}
