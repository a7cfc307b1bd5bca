import type { Jurisdiction } from '@/core/records/taxSetting';
import { createTaxSettings } from '@test/factories/records';

import { createFormValues, getChangedSettings, getVatPeriodsForCountry } from './taxSettingsForm';

const GERMAN_SETTINGS = createTaxSettings({ vatPeriods: [{ startYear: 2026, chargesVat: true }] });
const INITIAL_VALUES = createFormValues(GERMAN_SETTINGS);
const US_JURISDICTION: Jurisdiction = { taxCountry: 'US', ruRegime: null };

it('keeps the base currency by default when the country changes', () => {
  const values = { ...INITIAL_VALUES, jurisdiction: US_JURISDICTION };

  expect(getChangedSettings(GERMAN_SETTINGS, values)).toEqual({ jurisdiction: US_JURISDICTION });
});

it('adopts the currency of the new country if the option is selected', () => {
  const values = { ...INITIAL_VALUES, jurisdiction: US_JURISDICTION, isUsingCountryCurrency: true };

  expect(getChangedSettings(GERMAN_SETTINGS, values).baseCurrency).toBe('USD');
});

it('ignores the currency option after a return to the initial country', () => {
  const values = { ...INITIAL_VALUES, isUsingCountryCurrency: true };

  expect(getChangedSettings({ ...GERMAN_SETTINGS, baseCurrency: 'CHF' }, values)).toEqual({});
});

it('omits VAT periods that leave the status of every year unchanged', () => {
  const vatPeriods = [2026, 2025].map((startYear) => ({ startYear, chargesVat: true }));

  expect(getChangedSettings(GERMAN_SETTINGS, { ...INITIAL_VALUES, vatPeriods })).toEqual({});
});

it.each([
  ['US', false],
  ['RU', false],
  ['ES', true],
] as const)(
  'after a change from Germany to %s, sets chargesVat to %s',
  (taxCountry, chargesVat) => {
    expect(getVatPeriodsForCountry(GERMAN_SETTINGS, taxCountry)).toEqual([
      { startYear: 2026, chargesVat },
    ]);
  },
);

it('restores the stored VAT periods after a return to the stored country', () => {
  const usSettings = { ...GERMAN_SETTINGS, jurisdiction: US_JURISDICTION };

  expect(getVatPeriodsForCountry(usSettings, 'US')).toEqual([
    { startYear: 2026, chargesVat: true },
  ]);
});
