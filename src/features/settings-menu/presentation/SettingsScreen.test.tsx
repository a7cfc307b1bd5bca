import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { writeSyncSecret } from '@/features/sync/data/setup/syncSecrets';
import { createReceipt } from '@test/factories/records';
import {
  openTestServices,
  reopenTestServices,
  type SeedData,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

async function pressSettingsRow(name: string, seedData?: SeedData): Promise<TestServices> {
  const services = await openTestServices(seedData);
  await renderApp(services);
  await pressControl('tab', /Settings/);
  await pressControl('button', name);
  return services;
}

describe('tax country', () => {
  it('adds the folders of the new country', async () => {
    const services = await pressSettingsRow('Tax country');
    await pressControl('radio', 'Spain');

    await pressControl('button', 'Save');

    await screen.findByText('Tax settings saved');
    const { database } = await reopenTestServices(services);
    expect(database.folders.getRecords().map(({ name }) => name)).toContain('Invoices issued');
  });

  it('adds no folders if the option is cleared', async () => {
    const services = await pressSettingsRow('Tax country');
    await pressControl('radio', 'Spain');
    await pressControl('checkbox', 'Add 8 folders');

    await pressControl('button', 'Save');

    await screen.findByText('Tax settings saved');
    const { database } = await reopenTestServices(services);
    expect(database.folders.getRecords()).toEqual([]);
  });

  it('does not carry charging VAT over to sales tax', async () => {
    await pressSettingsRow('Tax country', {
      taxSettings: { vatPeriods: [{ startYear: 2026, chargesVat: true }] },
    });

    await pressControl('radio', 'United States');

    expect(screen.getByRole('switch', { name: /and later/ })).not.toBeChecked();
  });

  it('asks before discarding a changed VAT year', async () => {
    await pressSettingsRow('Tax country');
    await pressControl('switch', /and later/);

    await pressControl('button', 'Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('default currency', () => {
  it('counts the receipts that need a new rate', async () => {
    const receipts = [createReceipt({ currency: 'EUR' }), createReceipt({ currency: 'USD' })];
    await pressSettingsRow('Default currency', { receipts });

    await pressControl('radio', 'USD');

    expect(await screen.findByText('1 receipt needs a new rate')).toBeOnTheScreen();
  });

  it.each([
    ['Switch to USD', 'USD'],
    ['Cancel', 'EUR'],
  ])('after "%s" is %s', async (buttonName, expectedCurrency) => {
    const services = await pressSettingsRow('Default currency');
    await pressControl('radio', 'USD');

    await pressControl('button', buttonName);

    const { database } = await reopenTestServices(services);
    expect(getTaxSettings(database).baseCurrency).toBe(expectedCurrency);
  });
});

describe('without Pro', () => {
  it('opens the purchase sheet from a sync row that is off', async () => {
    await pressSettingsRow('Cloud sync');

    expect(await screen.findByRole('heading', { name: 'Bonfolio Pro' })).toBeOnTheScreen();
  });

  it('does not gate a sync row that is still on', async () => {
    await pressSettingsRow('NAS sync', { deviceSettings: { syncMode: 'nas' } });

    expect(screen.queryByRole('heading', { name: 'Bonfolio Pro' })).not.toBeOnTheScreen();
  });

  it('does not gate the cloud row while a cloud account exists', async () => {
    const services = await openTestServices();
    await writeSyncSecret(services.secretStorage, 'cloudAccount', { kind: 'needsRecoveryCode' });
    await renderApp(services);
    await pressControl('tab', /Settings/);

    await pressControl('button', 'Cloud sync');

    expect(screen.queryByRole('heading', { name: 'Bonfolio Pro' })).not.toBeOnTheScreen();
  });
});

it('applies a selected language at once', async () => {
  await pressSettingsRow('Language');

  await pressControl('radio', 'Deutsch');

  expect(await screen.findByRole('button', { name: 'Steuerland' })).toBeOnTheScreen();
});

it('reports that there is no purchase to restore', async () => {
  await pressSettingsRow('Restore purchase');

  expect(await screen.findByText(/has no Pro purchase/)).toBeOnTheScreen();
});

it.each([
  ['Forest', { theme: 'forest' }],
  ['Dark', { colorScheme: 'dark' }],
])('stores the theme option %s', async (optionName, expectedSettings) => {
  const services = await pressSettingsRow('Theme', { deviceSettings: { proOwned: true } });

  await pressControl('radio', optionName);

  const { database } = await reopenTestServices(services);
  expect(getDeviceSettings(database)).toMatchObject(expectedSettings);
});

it('discloses the data transfer that is specific to the platform', async () => {
  const name = Platform.OS === 'android' ? 'Scanner diagnostics' : 'Device backup';

  await pressSettingsRow('Privacy');

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
