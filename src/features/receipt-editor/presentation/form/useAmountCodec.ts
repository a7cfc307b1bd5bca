import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useFieldValue } from './useFieldValue';
import { type AmountCodec, createAmountCodec } from '../../domain/amountText';

export function useAmountCodec(): AmountCodec {
  const localizer = useLocalizer();
  const currency = useFieldValue('currency');
  return createAmountCodec(currency, localizer);
}
