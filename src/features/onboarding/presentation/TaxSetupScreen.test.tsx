import { screen } from '@testing-library/react-native';

import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { openFreshInstall, type TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderComponent } from '@test/support/screens/renderComponent';

import { TaxSetupScreen } from './TaxSetupScreen';

async function renderScreen(): Promise<TestServices> {
  const services = await openFreshInstall();
  await renderComponent(<TaxSetupScreen />, { services });
  return services;
}

it('shows the disclaimer', async () => {
  await renderScreen();

  expect(screen.getByText(/does not give tax advice/)).toBeOnTheScreen();
});

it('requires a regime for Russia', async () => {
  const { database } = await renderScreen();
  await pressControl('radio', 'Russia');

  await pressControl('button', 'Create my folders');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose your tax status to continue.');
  expect(database.taxSettings.getRecords()).toEqual([]);
});

it('clears the regime when another country is selected', async () => {
  const { database } = await renderScreen();
  await pressControl('radio', 'Russia');
  await pressControl('radio', 'Self-employed');
  await pressControl('radio', 'Spain');

  await pressControl('button', 'Create my folders');

  expect(getTaxSettings(database).jurisdiction).toEqual({ taxCountry: 'ES', ruRegime: null });
});

it('reports a full disk', async () => {
  const { keyValueStorage } = await renderScreen();
  keyValueStorage.capacityByteCount = 0;

  await pressControl('button', 'Create my folders');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
