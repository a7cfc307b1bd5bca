import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import {
  createMerchantHistory,
  resolveBusinessShare,
} from '@/features/receipts/domain/createMerchantHistory';
import { isReadyToFile } from '@/features/receipts/domain/filing';
import { findInboxDuplicates } from '@/features/receipts/domain/findInboxDuplicates';
import { listInboxReceipts } from '@/features/receipts/domain/receiptLists';

interface SuggestedTarget {
  folder: Folder;
  /** Null keeps the receipt's own category. */
  category: string | null;
  businessSharePercent: number;
}

export interface InboxItem {
  receipt: Receipt;
  isDuplicate: boolean;
  /** True if another receipt may record the same payment. The editor offers the resolution. */
  hasPaymentMatch: boolean;
  /** Where one tap files the receipt. Null for an incomplete receipt or an unknown merchant. */
  suggestedTarget: SuggestedTarget | null;
}

/** `receipts` and `folders` are whole tables. */
export function listInboxItems(
  receipts: readonly Receipt[],
  folders: readonly Folder[],
): InboxItem[] {
  const inboxReceipts = listInboxReceipts(receipts);
  if (inboxReceipts.length === 0) return [];

  const duplicates = findInboxDuplicates(inboxReceipts, receipts);
  const history = createMerchantHistory(receipts);
  const activeFolders = folders.filter(isActiveRecord);

  function findSuggestedTarget(receipt: Receipt): SuggestedTarget | null {
    const suggestion = isReadyToFile(receipt) ? history.findSuggestion(receipt.merchant) : null;
    const folder = suggestion && activeFolders.find(({ id }) => id === suggestion.folderId);
    if (!folder) return null;
    return {
      folder,
      category: receipt.category === null ? suggestion.category : null,
      businessSharePercent: resolveBusinessShare(receipt, suggestion),
    };
  }

  return inboxReceipts.map((receipt) => ({
    receipt,
    isDuplicate: duplicates.has(receipt.id),
    hasPaymentMatch: duplicates.get(receipt.id)?.reason === 'samePayment',
    suggestedTarget: findSuggestedTarget(receipt),
  }));
}
