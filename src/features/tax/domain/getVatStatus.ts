import { isChargingVat, type TaxSettings } from '@/features/settings/domain/taxSettings';

import { canChargeVat, COUNTRY_PROFILES } from './countryProfiles';

interface VatStatus {
  chargesVat: boolean;
  deductsInputVat: boolean;
}

/** The stored choice survives a change of country, so it applies only where the regime allows it. */
export function getVatStatus({ jurisdiction, vatPeriods }: TaxSettings, year: number): VatStatus {
  const chargesVat = canChargeVat(jurisdiction) && isChargingVat(vatPeriods, year);
  const { taxName } = COUNTRY_PROFILES[jurisdiction.taxCountry];
  return { chargesVat, deductsInputVat: chargesVat && taxName === 'vat' };
}
