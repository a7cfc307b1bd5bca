import type { CurrencyCode } from '@/core/currencies';
import type { Receipt } from '@/core/records/receipt';

import { isRateMissing } from './conversion';

type ReceiptFlag =
  'recognizing' | 'duplicate' | 'recognitionFailed' | 'incomplete' | 'rateMissing' | 'needsReview';

/** Returns the most urgent condition that a list row reports for `receipt`, or null. */
export function getReceiptFlag(
  receipt: Receipt,
  baseCurrency: CurrencyCode,
  isDuplicate = false,
): ReceiptFlag | null {
  if (receipt.recognitionStatus === 'pending') return 'recognizing';
  if (isDuplicate) return 'duplicate';
  if (receipt.date === null || receipt.grossAmount === null) {
    return receipt.recognitionStatus === 'failed' ? 'recognitionFailed' : 'incomplete';
  }
  if (isRateMissing(receipt, baseCurrency)) return 'rateMissing';
  return receipt.needsReview ? 'needsReview' : null;
}
