import type { TaxCountry } from '@/core/records/fields';
import { createDefaultFolders } from '@/features/folders/domain/defaultFolders';
import { getTaxSettings, updateTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import { openFreshInstall, openTestServices } from '@test/support/openTestServices';

import { completeOnboarding } from './completeOnboarding';
import type { TaxSetup } from '../domain/taxSetup';

const { translate } = createLocalizer('en', 'DE');

function createTaxSetup(taxCountry: TaxCountry, chargesVat = true): TaxSetup {
  return { jurisdiction: { taxCountry, ruRegime: taxCountry === 'RU' ? 'usn' : null }, chargesVat };
}

it.each([
  ['DE', 'EUR'],
  ['ES', 'EUR'],
  ['US', 'USD'],
  ['RU', 'RUB'],
] as const)('sets the base currency for %s to %s', async (taxCountry, expectedCurrency) => {
  const services = await openFreshInstall();

  await completeOnboarding(services, createTaxSetup(taxCountry), translate);

  expect(getTaxSettings(services.database).baseCurrency).toBe(expectedCurrency);
});

it.each([
  ['DE', true, true],
  ['ES', false, false],
  ['US', true, false],
  ['RU', true, false],
] as const)(
  'for %s with chargesVat %s, stores %s',
  async (taxCountry, chargesVat, expectedStatus) => {
    const services = await openFreshInstall();

    await completeOnboarding(services, createTaxSetup(taxCountry, chargesVat), translate);

    expect(getTaxSettings(services.database).vatPeriods).toMatchObject([
      { chargesVat: expectedStatus },
    ]);
  },
);

it('stores every tax setting with updatedAt 0', async () => {
  const services = await openFreshInstall();

  await completeOnboarding(services, createTaxSetup('DE'), translate);

  const records = services.database.taxSettings.getRecords();
  expect(records.map((record) => record.updatedAt)).toEqual([0, 0, 0, 0]);
});

it('keeps an edited tax setting that is already stored', async () => {
  const services = await openFreshInstall();
  await updateTaxSettings(services, { baseCurrency: 'CHF' });

  await completeOnboarding(services, createTaxSetup('DE'), translate);

  expect(getTaxSettings(services.database).baseCurrency).toBe('CHF');
});

it('keeps a renamed default folder that is already stored', async () => {
  const services = await openFreshInstall();
  const taxSetup = createTaxSetup('DE');
  const folders = createDefaultFolders(taxSetup.jurisdiction, translate)
    .filter((folder) => folder.area === 'rental')
    .map((folder) => ({ ...folder, name: 'Lindenweg 12', updatedAt: 1000 }));
  await services.database.saveChanges(() => ({ folders }));

  await completeOnboarding(services, taxSetup, translate);

  const rentalFolders = services.database.folders
    .getRecords()
    .filter((folder) => folder.area === 'rental');
  expect(rentalFolders).toMatchObject([{ name: 'Lindenweg 12' }]);
});

it('keeps the tax settings of a download that ended onboarding first', async () => {
  const services = await openTestServices({ taxSettings: { baseCurrency: 'EUR' } });

  await completeOnboarding(services, createTaxSetup('US'), translate);

  expect(getTaxSettings(services.database).baseCurrency).toBe('EUR');
});
