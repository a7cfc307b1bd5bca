import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import type { CalendarDate } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import { calculateIncludedVat, type DecimalString, type MinorUnits } from '@/core/money';
import type { TaxCountry } from '@/core/records/fields';
import type { VatLine } from '@/core/records/receipt';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { listVatRates } from '@/features/tax/domain/vatRates';

import { BUSINESS_TYPES, type BusinessTypeName, type VatClass } from './businessTypes';
import {
  COUNTRY_SAMPLES,
  type ForeignBusinessTypeName,
  type SampleBusiness,
} from './countrySamples';

const SALES_TAX_RATE = '8.25';

export interface SampleOptions {
  businessType: BusinessTypeName;
  taxCountry: TaxCountry;
  date: CalendarDate;
  /** Multiplies the typical prices. */
  priceFactor?: number;
  isVatExempt?: boolean;
}

interface SampleItem {
  name: string;
  grossAmount: MinorUnits;
  vatRate: DecimalString;
}

export interface SampleDocument {
  businessType: BusinessTypeName;
  /** The country whose language and conventions the document is printed in. */
  printCountry: TaxCountry;
  merchant: string;
  date: CalendarDate;
  documentNumber: string;
  currency: CurrencyCode;
  items: SampleItem[];
  grossAmount: MinorUnits;
  vatLines: VatLine[];
}

interface Issuer extends Pick<SampleDocument, 'printCountry' | 'currency'> {
  business: SampleBusiness;
}

const FOREIGN_ISSUERS: Record<ForeignBusinessTypeName, Issuer> = {
  hosting: {
    business: ['Pinecrest Hosting', 'Managed server'],
    printCountry: 'US',
    currency: 'USD',
  },
  // No source quotes the Moroccan dirham, so this receipt stays without a rate.
  hotel: { business: ['Riad Amandier', 'Two nights'], printCountry: 'US', currency: 'MAD' },
};

function getIssuer({ businessType, taxCountry }: SampleOptions): Issuer {
  if (businessType === 'hosting' || businessType === 'hotel') return FOREIGN_ISSUERS[businessType];
  return {
    business: COUNTRY_SAMPLES[taxCountry].businesses[businessType],
    printCountry: taxCountry,
    currency: COUNTRY_PROFILES[taxCountry].currency,
  };
}

function getVatRate(vatClass: VatClass, options: SampleOptions): DecimalString {
  if (vatClass === 'exempt' || options.isVatExempt) return '0';
  const [standard, reduced] = listVatRates(options.taxCountry, options.date);
  return { standard, reduced }[vatClass] ?? SALES_TAX_RATE;
}

function createVatLines(items: readonly SampleItem[]): VatLine[] {
  const taxedItems = items.filter((item) => item.vatRate !== '0');
  return Object.entries(groupBy(taxedItems, 'vatRate'))
    .map(([vatRate, rateItems]) => {
      const grossAmount = sumBy(rateItems, 'grossAmount');
      return { vatRate, grossAmount, vatAmount: calculateIncludedVat(grossAmount, vatRate) };
    })
    .sort((first, second) => Number(second.vatRate) - Number(first.vatRate));
}

export function createSampleDocument(options: SampleOptions): SampleDocument {
  const { businessType, date, priceFactor = 1 } = options;
  const { business, printCountry, currency } = getIssuer(options);
  const [merchant, ...itemNames] = business;
  const items = BUSINESS_TYPES[businessType].items.map(([price, vatClass], index) => ({
    name: itemNames[index] ?? '',
    grossAmount: Math.round(price * priceFactor) * COUNTRY_SAMPLES[printCountry].priceFactor,
    vatRate: getVatRate(vatClass, options),
  }));

  return {
    businessType,
    printCountry,
    merchant,
    date,
    documentNumber: `${merchant.length}${date.slice(5).replace('-', '')}`,
    currency,
    items,
    grossAmount: sumBy(items, 'grossAmount'),
    vatLines: createVatLines(items),
  };
}
