import { type ReactElement, useState } from 'react';

import type { Receipt } from '@/core/records/receipt';
import { MoveSheet } from '@/features/receipt-list/presentation/move/MoveSheet';
import { useReceiptMove } from '@/features/receipt-list/presentation/move/useReceiptMove';

import type { InboxItem } from '../domain/listInboxItems';

interface QuickFiling {
  /** Moves the receipt to its suggested folder, or asks for a folder if it has none. */
  fileItem: (item: InboxItem) => void;
  /** Must be rendered by the caller. */
  filingSheets: ReactElement;
}

export function useQuickFiling(): QuickFiling {
  const { requestMove, duplicateSheets } = useReceiptMove();
  const [receiptsToMove, setReceiptsToMove] = useState<Receipt[]>([]);

  function fileItem({ receipt, suggestedTarget }: InboxItem): void {
    if (!suggestedTarget) return setReceiptsToMove([receipt]);

    const { folder, ...values } = suggestedTarget;
    requestMove({ receiptIds: [receipt.id], folderId: folder.id, ...values });
  }

  const filingSheets = (
    <>
      <MoveSheet
        isVisible={receiptsToMove.length > 0}
        receipts={receiptsToMove}
        onClose={() => setReceiptsToMove([])}
      />
      {duplicateSheets}
    </>
  );
  return { fileItem, filingSheets };
}
