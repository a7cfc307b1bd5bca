import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useFieldValue } from './useFieldValue';
import { type AmountCodec, createAmountCodec } from '../../domain/amountText';

export function useAmountCodec(): AmountCodec {
  return createAmountCodec(useFieldValue('currency'), useLocalizer());
}
