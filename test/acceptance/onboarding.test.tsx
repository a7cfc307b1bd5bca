import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

async function completeGermanOnboarding(): Promise<void> {
  await renderApp(createFakeServices());
  await pressControl('button', 'Get started');
  await pressControl('radio', 'Germany');
  await pressControl('button', 'Create my folders');
}

it('lists the German folders in three sections after onboarding', async () => {
  await completeGermanOnboarding();

  await pressControl('tab', /Folders/);

  for (const name of ['Business', 'Private', 'Rental']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
  for (const name of [
    /^Operating income/,
    /^Operating expenses/,
    /^App store proceeds/,
    /^Household/,
    /^Property 1/,
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('has no receipts after onboarding', async () => {
  await completeGermanOnboarding();

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
});
