import type { TaxCountry } from '@/core/records/fields';

import type { BusinessTypeName } from './businessTypes';
import { GERMAN_SAMPLES } from './countries/germanSamples';
import { RUSSIAN_SAMPLES } from './countries/russianSamples';
import { SPANISH_SAMPLES } from './countries/spanishSamples';
import { US_SAMPLES } from './countries/usSamples';

export type SampleBusiness = [merchant: string, ...itemNames: string[]];
export type ForeignBusinessTypeName = 'hosting' | 'hotel';

/** Every name, address and number is invented. */
export interface CountrySamples {
  /** Converts the typical prices to this country's currency. */
  priceFactor: number;
  address: string;
  taxIdLine: string;
  labels: Record<
    'receipt' | 'invoice' | 'invoiceNumber' | 'date' | 'net' | 'tax' | 'total' | 'thanks',
    string
  >;
  datePattern: string;
  businesses: Record<Exclude<BusinessTypeName, ForeignBusinessTypeName>, SampleBusiness>;
  propertyName: string;
  homeCity: string;
  businessRoutes: [destination: string, purpose: string, distance: string][];
  rentalTripPurpose: string;
}

export const COUNTRY_SAMPLES: Record<TaxCountry, CountrySamples> = {
  DE: GERMAN_SAMPLES,
  ES: SPANISH_SAMPLES,
  US: US_SAMPLES,
  RU: RUSSIAN_SAMPLES,
};
