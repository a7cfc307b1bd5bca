import type { TaxCountry } from '@/core/records/fields';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { listVatRates } from '@/features/tax/domain/vatRates';

import type { ReceiptFormValues } from './receiptFormValues';

function isDomestic(
  { currency, date, vatLines }: ReceiptFormValues,
  taxCountry: TaxCountry,
): boolean {
  if (currency !== COUNTRY_PROFILES[taxCountry].currency) return false;
  if (date === null) return true;
  const domesticRates = [null, ...listVatRates(taxCountry, date)];
  return vatLines.every(({ vatRate }) => domesticRates.includes(vatRate));
}

/** Resets `isVatDeductible` when an edit makes the currency or a rate foreign, or domestic again. */
export function updateVatDeduction(
  previousValues: ReceiptFormValues,
  values: ReceiptFormValues,
  taxCountry: TaxCountry,
): ReceiptFormValues {
  const isVatDeductible = isDomestic(values, taxCountry);
  const hasChanged = isVatDeductible !== isDomestic(previousValues, taxCountry);
  return hasChanged ? { ...values, isVatDeductible } : values;
}
