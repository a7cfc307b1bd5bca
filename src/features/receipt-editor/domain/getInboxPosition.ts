import type { Receipt } from '@/core/records/receipt';
import { isInInbox, listInboxReceipts } from '@/features/receipts/domain/receiptLists';

export interface InboxPosition {
  index: number;
  receiptCount: number;
  nextReceiptId: string | null;
}

/**
 * Returns null unless `openedReceipt` was in the Inbox when it was opened. It keeps its position
 * once it is filed, so that the header and the buttons do not change while the editor closes.
 */
export function getInboxPosition(
  openedReceipt: Receipt,
  receipts: readonly Receipt[],
): InboxPosition | null {
  if (!isInInbox(openedReceipt)) return null;

  const otherReceipts = receipts.filter((receipt) => receipt.id !== openedReceipt.id);
  const inboxReceipts = listInboxReceipts([...otherReceipts, openedReceipt]);
  const index = inboxReceipts.indexOf(openedReceipt);
  return {
    index,
    receiptCount: inboxReceipts.length,
    nextReceiptId: inboxReceipts[index + 1]?.id ?? null,
  };
}
