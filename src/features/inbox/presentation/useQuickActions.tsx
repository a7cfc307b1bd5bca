import { type ComponentProps, type ReactElement, useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import type { Chip } from '@/components/selection/Chip';
import type { Receipt } from '@/core/records/receipt';
import { resetFailedRecognition } from '@/features/capture/data/recognizeReceipt';
import { MoveSheet } from '@/features/receipt-list/presentation/MoveSheet';
import { useReceiptMove } from '@/features/receipt-list/presentation/useReceiptMove';
import { isReadyToFile } from '@/features/receipts/domain/filing';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import type { InboxItem } from '../domain/listInboxItems';

export type QuickAction = ComponentProps<typeof Chip>;

interface QuickActions {
  getQuickAction: (item: InboxItem) => QuickAction | null;
  /** Must be rendered by the caller. */
  quickActionSheets: ReactElement;
}

/** The chip of an Inbox row: file the receipt, choose its folder, or retry its recognition. */
export function useQuickActions(): QuickActions {
  const services = useServices();
  const { translate } = useLocalizer();
  const { requestMove, duplicateSheets } = useReceiptMove();
  const [receiptToMove, setReceiptToMove] = useState<Receipt | null>(null);
  const [startRetry] = useAsyncAction((id: string) => resetFailedRecognition(services, id));

  function getQuickAction({ receipt, suggestedTarget }: InboxItem): QuickAction | null {
    if (suggestedTarget) {
      const { folder, category } = suggestedTarget;
      return {
        icon: 'folder-move-outline',
        tone: folder.area,
        label: translate('inbox.moveTo', { folder: folder.name }),
        onPress: () => requestMove({ receiptIds: [receipt.id], folderId: folder.id, category }),
      };
    }
    if (isReadyToFile(receipt)) {
      const label = translate('folders.picker.title');
      return {
        icon: 'folder-outline',
        tone: 'neutral',
        label,
        onPress: () => setReceiptToMove(receipt),
      };
    }
    if (receipt.recognitionStatus === 'failed') {
      const label = translate('inbox.retryRecognition');
      return { icon: 'refresh', tone: 'accent', label, onPress: () => startRetry(receipt.id) };
    }
    return null;
  }

  const quickActionSheets = (
    <>
      <MoveSheet
        isVisible={receiptToMove !== null}
        receipts={receiptToMove ? [receiptToMove] : []}
        onClose={() => setReceiptToMove(null)}
      />
      {duplicateSheets}
    </>
  );
  return { getQuickAction, quickActionSheets };
}
