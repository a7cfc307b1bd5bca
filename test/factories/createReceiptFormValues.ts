import type { Receipt } from '@/core/records/receipt';
import {
  createFormValues,
  type ReceiptFormValues,
} from '@/features/receipt-editor/domain/receiptFormValues';
import { createNumberFormatters } from '@/infrastructure/localization/createNumberFormatters';

import { createReceipt } from './records';

export const ENGLISH_NOTATION = createNumberFormatters('en');

/** Returns what the English form shows for `createReceipt(overrides)`. */
export function createReceiptFormValues(overrides: Partial<Receipt> = {}): ReceiptFormValues {
  return createFormValues(createReceipt(overrides), 'EUR', ENGLISH_NOTATION);
}
