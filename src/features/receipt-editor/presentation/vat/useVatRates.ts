import type { DecimalString } from '@/core/money';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { listVatRates } from '@/features/tax/domain/vatRates';

import { useEffectiveDate } from '../form/useEffectiveDate';

/** Returns the tax country's rates on the date of the receipt. */
export function useVatRates(): DecimalString[] {
  return listVatRates(useTaxSettings().jurisdiction.taxCountry, useEffectiveDate());
}
