import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useAmountCodec } from './useAmountCodec';
import type { FormErrorCode } from '../../domain/receiptFormSchema';

const EXAMPLE_AMOUNT = 1250;

export function useFormErrorFormatter(): (errorCode: string) => string {
  const { translate } = useLocalizer();
  const exampleAmount = useAmountCodec().formatAmount(EXAMPLE_AMOUNT);
  return (errorCode) => translate(`editor.errors.${errorCode as FormErrorCode}`, { exampleAmount });
}
