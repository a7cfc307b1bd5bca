import type { FigureScope } from '@/core/figureQuery';
import { isChargingVat, type TaxSettings } from '@/features/settings/domain/taxSettings';

import { canChargeVat, COUNTRY_PROFILES } from './countryProfiles';

export interface VatStatus {
  chargesVat: boolean;
  hasInputVatDeduction: boolean;
}

/** Returns the status of the business in the year of `scope`; all false if `scope` omits it. */
export function getVatStatus(taxSettings: TaxSettings, scope: FigureScope): VatStatus {
  const { jurisdiction, vatPeriods } = taxSettings;
  const { taxName } = COUNTRY_PROFILES[jurisdiction.taxCountry];
  const isBusinessInScope = scope.area === 'business' || scope.area === 'overall';
  // `vatPeriods` remains stored after a change to a regime that has no VAT.
  const chargesVat =
    isBusinessInScope && canChargeVat(jurisdiction) && isChargingVat(vatPeriods, scope.period.year);
  return { chargesVat, hasInputVatDeduction: chargesVat && taxName === 'vat' };
}
