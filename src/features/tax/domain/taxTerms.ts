import type { AreaFilter, FigureScope, VatType } from '@/core/figureQuery';
import type { TaxCountry } from '@/core/records/fields';
import type { Jurisdiction } from '@/core/records/taxSetting';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import { COUNTRY_PROFILES } from './countryProfiles';
import { getVatStatus } from './getVatStatus';
import { getTaxScheme, type TaxScheme } from './taxScheme';

/** In the country's own language, the text of each key is the native term. */
interface ResultTerms {
  title: TranslationKey;
  income: TranslationKey;
  expenses: TranslationKey;
  net: TranslationKey;
}

export interface TaxTerms extends ResultTerms {
  /** Labels the business result without VAT. */
  netWithoutVat: TranslationKey;
  vat: Record<VatType, TranslationKey>;
}

const GENERAL_TERMS: ResultTerms = {
  title: 'tax.terms.yearTotals',
  income: 'tax.terms.income',
  expenses: 'tax.terms.expenses',
  net: 'tax.terms.balance',
};

const BUSINESS_TERMS: Record<TaxScheme, ResultTerms> = {
  DE: {
    title: 'tax.terms.cashBasisStatement',
    income: 'tax.terms.businessIncome',
    expenses: 'tax.terms.businessExpenses',
    net: 'tax.terms.profitOrLoss',
  },
  ES: { ...GENERAL_TERMS, expenses: 'tax.terms.deductibleExpenses', net: 'tax.terms.netIncome' },
  US: {
    title: 'tax.terms.scheduleC',
    income: 'tax.terms.grossReceipts',
    expenses: 'tax.terms.expenses',
    net: 'tax.terms.netProfitOrLoss',
  },
  'RU-usn': {
    ...GENERAL_TERMS,
    title: 'tax.terms.usnYearTotals',
    net: 'tax.terms.incomeLessExpenses',
  },
  'RU-npd': {
    title: 'tax.terms.npdAnnualIncome',
    income: 'tax.terms.professionalIncome',
    expenses: 'tax.terms.nonDeductibleExpenses',
    net: 'tax.terms.remainder',
  },
  'RU-private': GENERAL_TERMS,
};

const RENTAL_TERMS: Record<TaxCountry, ResultTerms> = {
  DE: {
    title: 'tax.terms.lettingAndLeasing',
    income: 'tax.terms.rentsReceived',
    expenses: 'tax.terms.rentalCosts',
    net: 'tax.terms.surplusOrLoss',
  },
  ES: {
    title: 'tax.terms.propertyIncome',
    income: 'tax.terms.grossIncome',
    expenses: 'tax.terms.deductibleExpenses',
    net: 'tax.terms.netIncome',
  },
  US: {
    title: 'tax.terms.scheduleE',
    income: 'tax.terms.rentsReceived',
    expenses: 'tax.terms.expenses',
    net: 'tax.terms.incomeOrLoss',
  },
  RU: { ...GENERAL_TERMS, income: 'tax.terms.rentsReceived' },
};

function getResultTerms(jurisdiction: Jurisdiction, area: AreaFilter): ResultTerms {
  switch (area) {
    case 'overall':
      return GENERAL_TERMS;
    case 'business':
      return BUSINESS_TERMS[getTaxScheme(jurisdiction)];
    case 'private':
      return { ...GENERAL_TERMS, expenses: 'tax.terms.spending' };
    case 'rental':
      return RENTAL_TERMS[jurisdiction.taxCountry];
  }
}

export function getTaxTerms(taxSettings: TaxSettings, scope: FigureScope): TaxTerms {
  const { jurisdiction } = taxSettings;
  const { taxName } = COUNTRY_PROFILES[jurisdiction.taxCountry];
  const { chargesVat, hasInputVatDeduction } = getVatStatus(taxSettings, scope);
  const terms = getResultTerms(jurisdiction, scope.area);

  return {
    ...terms,
    // A result that still contains the tax office's VAT is not called profit.
    net: scope.area === 'business' && chargesVat ? GENERAL_TERMS.net : terms.net,
    netWithoutVat: getResultTerms(jurisdiction, 'business').net,
    vat: {
      collected: `tax.taxNames.${taxName}.collected`,
      input: 'tax.inputVat',
      other: hasInputVatDeduction ? 'tax.nonDeductibleVat' : `tax.taxNames.${taxName}.paid`,
    },
  };
}
