import { expect } from '@playwright/test';

import { test } from './support/test';

test('keeps the onboarding choices after a restart', async ({ openApp }) => {
  const { page } = await openApp({ seed: 'none' });
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('radio', { name: 'Russia' }).click();
  await page.getByRole('button', { name: 'Create my folders' }).click();
  await page.getByText('Choose your tax status to continue.').waitFor();
  await page.getByRole('radio', { name: 'Self-employed' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Meine Ordner anlegen' }).click();
  await page.getByRole('tab').first().waitFor();

  await page.reload();
  await page.getByRole('tab').last().click();

  await expect(page.getByRole('button', { name: 'Steuerland' })).toContainText('Russland');
});

test('continues a locked action after the purchase', async ({ openApp }) => {
  const { page } = await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Theme' }).click();

  await page.getByRole('button', { name: 'Unlock for €24.99' }).click();

  await expect(page.getByRole('radio', { name: 'Navy' })).toBeChecked();
});

test('changes the currency together with the country', async ({ openApp }) => {
  const { page } = await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Tax country' }).click();
  await page.getByRole('radio', { name: 'United States' }).click();
  await page.getByRole('checkbox', { name: 'Switch to USD' }).check();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Default currency' })).toContainText('USD');
});
