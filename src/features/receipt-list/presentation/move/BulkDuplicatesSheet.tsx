import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import type { Duplicate } from '@/features/receipts/domain/duplicates';
import { DuplicateWarningSheet } from '@/features/receipts/presentation/DuplicateWarningSheet';
import { ReceiptPreviewCard } from '@/features/receipts/presentation/ReceiptPreviewCard';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

const MAX_PREVIEW_COUNT = 2;

interface BulkDuplicatesSheetProps {
  /** An empty array hides the sheet. */
  duplicates: readonly Duplicate[];
  onClose: () => void;
  onSkip: () => void;
  onConfirm: () => void;
}

export function BulkDuplicatesSheet({
  duplicates,
  onClose,
  onSkip,
  onConfirm,
}: BulkDuplicatesSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const hiddenCount = duplicates.length - MAX_PREVIEW_COUNT;

  return (
    <DuplicateWarningSheet
      isVisible={duplicates.length > 0}
      onClose={onClose}
      title={translate('receiptList.duplicates.title', { count: duplicates.length })}
      message={translate('receiptList.duplicates.message')}
      alternativeAction={{ label: translate('receiptList.duplicates.skip'), onPress: onSkip }}
      confirmAction={{ label: translate('receiptList.duplicates.moveAll'), onPress: onConfirm }}
    >
      {duplicates.slice(0, MAX_PREVIEW_COUNT).map(({ existingReceipt }, index) => (
        <ReceiptPreviewCard key={index} receipt={existingReceipt} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {translate('receiptList.duplicates.more', { count: hiddenCount })}
        </AppText>
      )}
    </DuplicateWarningSheet>
  );
}
