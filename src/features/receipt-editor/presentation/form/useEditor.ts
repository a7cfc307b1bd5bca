import type { Control } from 'react-hook-form';

import type { Receipt } from '@/core/records/receipt';
import type { ReceiptText } from '@/core/records/receiptText';
import type { MerchantHistory } from '@/features/receipts/domain/createMerchantHistory';
import { createRequiredContext } from '@/infrastructure/createRequiredContext';

import type { ReceiptFormValues, SubmittedValues } from '../../domain/receiptFormValues';

export type ValuesEdit = (values: ReceiptFormValues) => ReceiptFormValues;

/** Does not change while the user types. Each field subscribes to its own values. */
export interface Editor {
  /** The current stored record, or the draft of a new entry. */
  receipt: Receipt;
  receiptText: ReceiptText;
  merchantHistory: MerchantHistory;
  control: Control<ReceiptFormValues, unknown, SubmittedValues>;
  /** Applies `edit`, then updates the VAT values that follow from it. */
  editValues: (edit: ValuesEdit) => void;
}

export const [EditorContext, useEditor] = createRequiredContext<Editor>('EditorContext');
