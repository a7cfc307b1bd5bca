import { type ReactElement, useState } from 'react';

import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import type { Receipt } from '@/core/records/receipt';
import { useLayout } from '@/infrastructure/theme/useLayout';

interface EditorPane {
  /** Null if the layout has no editor pane. */
  receiptId: string | null;
  setReceiptId: (receiptId: string | null) => void;
  setIsDirty: (isDirty: boolean) => void;
  /** Asks before it discards a draft. */
  requestReceipt: (receipt: Receipt) => void;
  /** Must be rendered by the caller. */
  discardSheet: ReactElement;
}

/** Decides which of `inboxReceiptIds` the editor beside the list shows. */
export function useEditorPane(inboxReceiptIds: readonly string[]): EditorPane {
  const { isWide } = useLayout();
  const [receiptId, setReceiptId] = useState<string | null>(null);
  const [isDirty, setIsDirty] = useState(false);
  const { discardSheet, confirmDiscard } = useUnsavedChangesGuard(isDirty);

  const availableId = inboxReceiptIds.find((id) => id === receiptId) ?? inboxReceiptIds[0] ?? null;
  const expectedId = isWide ? availableId : null;
  // A draft stays open even if its receipt leaves the Inbox or the tablet is rotated.
  if (!isDirty && receiptId !== expectedId) setReceiptId(expectedId);

  function requestReceipt({ id }: Receipt): void {
    if (id !== receiptId) confirmDiscard(() => setReceiptId(id));
  }

  return { receiptId, setReceiptId, setIsDirty, requestReceipt, discardSheet };
}
