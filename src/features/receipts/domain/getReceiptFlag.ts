import type { CurrencyCode } from '@/core/currencies';
import type { Receipt } from '@/core/records/receipt';

import { isRateMissing } from './conversion';

type ReceiptFlag =
  'recognizing' | 'duplicate' | 'unrecognized' | 'incomplete' | 'rateMissing' | 'needsReview';

interface FlagConditions {
  baseCurrency: CurrencyCode;
  isRecognizing: boolean;
  isDuplicate: boolean;
}

/** Returns the most urgent condition that a list row reports for `receipt`, or null. */
export function getReceiptFlag(
  receipt: Receipt,
  { baseCurrency, isRecognizing, isDuplicate }: FlagConditions,
): ReceiptFlag | null {
  if (isRecognizing) return 'recognizing';
  if (isDuplicate) return 'duplicate';
  if (receipt.date === null || receipt.grossAmount === null) {
    const isUnrecognized = ['pending', 'failed'].includes(receipt.recognitionStatus);
    return isUnrecognized ? 'unrecognized' : 'incomplete';
  }
  if (isRateMissing(receipt, baseCurrency)) return 'rateMissing';
  return receipt.needsReview ? 'needsReview' : null;
}
