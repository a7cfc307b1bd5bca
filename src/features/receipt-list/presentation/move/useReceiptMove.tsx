import { type ReactElement, useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { moveReceipts, type MoveRequest } from '@/features/receipts/data/moveReceipts';
import type { Duplicate } from '@/features/receipts/domain/duplicates';
import { DuplicateSheet } from '@/features/receipts/presentation/DuplicateSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { BulkDuplicatesSheet } from './BulkDuplicatesSheet';
import { useMoveToast } from './useMoveToast';

interface ReceiptMoveOptions {
  onMoved?: () => void;
  onDuplicatesFound?: () => void;
}

interface ReceiptMove {
  requestMove: (request: MoveRequest) => void;
  isMoving: boolean;
  /** Must be rendered by the caller. */
  duplicateSheets: ReactElement;
}

interface BlockedMove {
  request: MoveRequest;
  duplicates: Duplicate[];
}

/** Moves receipts, asks once about duplicates, and reports the result. */
export function useReceiptMove({
  onMoved,
  onDuplicatesFound,
}: ReceiptMoveOptions = {}): ReceiptMove {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const showMoveToast = useMoveToast();
  const [blockedMove, setBlockedMove] = useState<BlockedMove | null>(null);

  const [requestMove, isMoving] = useAsyncAction(async (request: MoveRequest) => {
    const result = await moveReceipts(services, request);
    if (result.kind === 'duplicates') {
      onDuplicatesFound?.();
      setBlockedMove({ request, duplicates: [...result.duplicates.values()] });
    } else if (result.kind === 'moved') {
      setBlockedMove(null);
      onMoved?.();
      showMoveToast(result);
    } else {
      showError(translate('folders.missing'));
    }
  });

  function resumeMove(duplicatePolicy: 'skip' | 'confirm'): void {
    if (blockedMove) requestMove({ ...blockedMove.request, duplicatePolicy });
  }

  const duplicates = blockedMove?.duplicates ?? [];
  const isSingleMove = blockedMove?.request.receiptIds.length === 1;
  const duplicateSheets = (
    <>
      <DuplicateSheet
        duplicate={isSingleMove ? (duplicates[0] ?? null) : null}
        onClose={() => setBlockedMove(null)}
        onConfirm={() => resumeMove('confirm')}
      />
      <BulkDuplicatesSheet
        duplicates={isSingleMove ? [] : duplicates}
        onClose={() => setBlockedMove(null)}
        onSkip={() => resumeMove('skip')}
        onConfirm={() => resumeMove('confirm')}
      />
    </>
  );
  return { requestMove, isMoving, duplicateSheets };
}
