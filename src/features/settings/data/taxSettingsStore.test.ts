import { openTestServices, reopenTestServices } from '@test/support/openTestServices';

import { getTaxSettings, updateTaxSettings } from './taxSettingsStore';

it('keeps a changed setting after a restart', async () => {
  const services = await openTestServices();

  await updateTaxSettings(services, { baseCurrency: 'CHF' });

  const { database } = await reopenTestServices(services);
  expect(getTaxSettings(database).baseCurrency).toBe('CHF');
});

it('leaves the version of the other settings unchanged', async () => {
  const services = await openTestServices();

  await updateTaxSettings(services, { baseCurrency: 'CHF' });

  expect(services.database.taxSettings.getRecord('jurisdiction')?.updatedAt).toBe(0);
});
