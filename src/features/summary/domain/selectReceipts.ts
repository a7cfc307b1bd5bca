import type { ExclusionReason } from '@/core/figureQuery';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';

import { isInArea } from './businessShare';
import { calculateBreakdown, type ReceiptBreakdown } from './calculateBreakdown';
import { type FigureRules, getExclusionReason, getResultDate } from './figureRules';
import { isInDateRange } from './period';

interface ExcludedReceipt {
  receipt: Receipt;
  reason: ExclusionReason;
}

export interface ReceiptSelection {
  /** One per filed receipt whose payment or VAT falls in the period. */
  breakdowns: ReceiptBreakdown[];
  /** Filed receipts that are missing from the totals. */
  excludedReceipts: ExcludedReceipt[];
  /** Inbox receipts of the period. They have no final area or folder, so neither filters them. */
  inboxReceipts: Receipt[];
}

export function selectReceipts(receipts: readonly Receipt[], rules: FigureRules): ReceiptSelection {
  const { dateRange, area, folderIds, baseCurrency, hasPaymentDate } = rules;
  const selection: ReceiptSelection = { breakdowns: [], excludedReceipts: [], inboxReceipts: [] };

  for (const receipt of receipts) {
    const { date } = receipt;
    const resultDate = getResultDate(receipt, hasPaymentDate);
    // A receipt with no date at all could belong to any period.
    const isPaidInPeriod = resultDate === null || isInDateRange(resultDate, dateRange);
    const isVatInPeriod =
      date === null || date === resultDate ? isPaidInPeriod : isInDateRange(date, dateRange);
    if (!(isPaidInPeriod || isVatInPeriod) || !isActiveRecord(receipt)) continue;

    if (receipt.status === 'inbox') {
      selection.inboxReceipts.push(receipt);
      continue;
    }
    if (!isInArea(receipt, area) || (folderIds && !folderIds.has(receipt.folderId))) continue;

    const reason = getExclusionReason(receipt, baseCurrency);
    if (reason === null) {
      const periodMatch = { resultDate: isPaidInPeriod ? resultDate : null, isVatInPeriod };
      selection.breakdowns.push(calculateBreakdown(receipt, periodMatch, rules));
    } else {
      selection.excludedReceipts.push({ receipt, reason });
    }
  }
  return selection;
}
