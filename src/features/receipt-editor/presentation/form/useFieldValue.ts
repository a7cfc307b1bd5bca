import { type FieldPathValue, useWatch } from 'react-hook-form';

import { useEditor } from './useEditor';
import type { ReceiptFormValues } from '../../domain/receiptFormValues';

/** Re-renders the calling component only when the field `name` changes. */
export function useFieldValue<TName extends keyof ReceiptFormValues>(
  name: TName,
): FieldPathValue<ReceiptFormValues, TName> {
  return useWatch({ control: useEditor().control, name, exact: true });
}
