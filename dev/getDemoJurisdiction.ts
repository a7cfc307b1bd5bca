import type { TaxCountry } from '@/core/records/fields';
import type { Jurisdiction, RuRegime } from '@/core/records/taxSetting';

export function getDemoJurisdiction(
  taxCountry: TaxCountry,
  ruRegime: RuRegime = 'usn',
): Jurisdiction {
  return { taxCountry, ruRegime: taxCountry === 'RU' ? ruRegime : null };
}
