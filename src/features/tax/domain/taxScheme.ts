import type { TaxCountry } from '@/core/records/fields';
import type { Jurisdiction, RuRegime } from '@/core/records/taxSetting';

/** The key of every table that differs by country and by Russian regime. */
export type TaxScheme = Exclude<TaxCountry, 'RU'> | `RU-${RuRegime}`;

export function getTaxScheme({ taxCountry, ruRegime }: Jurisdiction): TaxScheme {
  return taxCountry === 'RU' ? `RU-${ruRegime ?? 'private'}` : taxCountry;
}
