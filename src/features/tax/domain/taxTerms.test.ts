import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import { createFigureScope } from '@test/factories/figures';
import { createTaxSettings } from '@test/factories/records';

import { COUNTRY_PROFILES } from './countryProfiles';
import { getTaxTerms } from './taxTerms';

describe('getTaxTerms', () => {
  it.each([
    ['DE', null, 'business', ['Betriebseinnahmen', 'Betriebsausgaben', 'Gewinn / Verlust']],
    ['DE', null, 'rental', ['Mieteinnahmen', 'Werbungskosten', 'Überschuss / Verlust']],
    ['DE', null, 'private', ['Einnahmen', 'Ausgaben', 'Saldo']],
    ['ES', null, 'business', ['Ingresos', 'Gastos deducibles', 'Rendimiento neto']],
    ['ES', null, 'rental', ['Ingresos íntegros', 'Gastos deducibles', 'Rendimiento neto']],
    ['US', null, 'business', ['Gross receipts', 'Expenses', 'Net profit or loss']],
    ['US', null, 'rental', ['Rents received', 'Expenses', 'Income or loss']],
    ['US', null, 'private', ['Income', 'Spending', 'Balance']],
    ['RU', 'usn', 'business', ['Доходы', 'Расходы', 'Доходы минус расходы']],
    [
      'RU',
      'npd',
      'business',
      ['Профессиональный доход', 'Расходы (не уменьшают налог)', 'Остаток'],
    ],
    ['RU', 'private', 'overall', ['Доходы', 'Расходы', 'Баланс']],
  ] as const)(
    'has the native terms of %s, regime %s, area %s',
    (taxCountry, ruRegime, area, expectedTexts) => {
      const { translate } = createLocalizer(COUNTRY_PROFILES[taxCountry].language, taxCountry);
      const taxSettings = createTaxSettings({
        jurisdiction: { taxCountry, ruRegime },
        vatPeriods: [],
      });

      const { income, expenses, net } = getTaxTerms(taxSettings, createFigureScope({ area }));

      expect([income, expenses, net].map((key) => translate(key))).toEqual(expectedTexts);
    },
  );

  it('calls only the result without VAT profit if the user charges VAT', () => {
    expect(getTaxTerms(createTaxSettings(), createFigureScope({ area: 'business' }))).toMatchObject(
      {
        net: 'tax.terms.balance',
        netWithoutVat: 'tax.terms.profitOrLoss',
      },
    );
  });

  it.each([
    ['DE', 'business', 'tax.nonDeductibleVat'],
    ['DE', 'private', 'tax.taxNames.vat.paid'],
    ['US', 'business', 'tax.taxNames.salesTax.paid'],
  ] as const)(
    'names the tax that is not deducted in %s, area %s',
    (taxCountry, area, expectedKey) => {
      const taxSettings = createTaxSettings({ jurisdiction: { taxCountry, ruRegime: null } });

      expect(getTaxTerms(taxSettings, createFigureScope({ area })).vat.other).toBe(expectedKey);
    },
  );
});
