import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';

export function useTaxName(): 'vat' | 'salesTax' {
  return COUNTRY_PROFILES[useTaxSettings().jurisdiction.taxCountry].taxName;
}
