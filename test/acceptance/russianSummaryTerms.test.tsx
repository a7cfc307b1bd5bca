import { screen } from '@testing-library/react-native';

import { BUSINESS_FOLDER, createBusinessReceipt } from '../factories/figures';
import { openTestServices } from '../support/openTestServices';
import { pressControl } from '../support/screens/pressControl';
import { renderApp } from '../support/screens/renderApp';

/** Opens the German summary, changes the country in Settings and returns to the summary. */
async function switchToRussianSelfEmployment(): Promise<void> {
  await renderApp(
    await openTestServices({ folders: [BUSINESS_FOLDER], receipts: [createBusinessReceipt()] }),
  );
  await pressControl('button', 'Summary');
  await pressControl('radio', 'Business');

  await pressControl('tab', 'Settings');
  await pressControl('button', /^Tax country/);
  await pressControl('radio', 'Russia');
  await pressControl('radio', /^Self-employed/);
  await pressControl('button', 'Save');
  await pressControl('tab', 'Home');
}

it('replaces the German terms with those of the professional income tax', async () => {
  await switchToRussianSelfEmployment();

  expect(screen.getByText('Доход за год по НПД')).toBeOnTheScreen();
  expect(screen.getByText('Professional income · Профессиональный доход')).toBeOnTheScreen();
  expect(screen.queryByText('Betriebseinnahmen')).toBeNull();
});

it('shows the disclaimer on the Russian summary', async () => {
  await switchToRussianSelfEmployment();

  expect(screen.getByText('For orientation only. This is not tax advice.')).toBeOnTheScreen();
});
