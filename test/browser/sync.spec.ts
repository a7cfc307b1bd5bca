import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { test } from './support/test';
import { createReceipt } from '../factories/records';
import { NAS_LOGIN } from '../fakes/createMemoryNasServer';

const OLD_PHONE_OPTIONS = {
  isPro: true,
  createRecords: () => ({ receipts: [createReceipt({ merchant: 'Taxi Nordstern' })] }),
};

async function saveNasLogin(page: Page, url: string): Promise<void> {
  await page.getByLabel('Server URL').fill(url);
  await page.getByLabel('User', { exact: true }).fill(NAS_LOGIN.user);
  await page.getByLabel('Password', { exact: true }).fill(NAS_LOGIN.password);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('pairs a new phone by recovery code', async ({ openApp }) => {
  const { page: oldPhone } = await openApp(OLD_PHONE_OPTIONS);
  await oldPhone.getByRole('tab', { name: 'Settings' }).click();
  await oldPhone.getByRole('button', { name: 'Cloud sync' }).click();
  await oldPhone.getByRole('button', { name: 'Turn on cloud sync' }).click();
  await oldPhone.getByRole('button', { name: 'Copy code' }).click();
  await oldPhone.getByText('Code copied').waitFor();
  const recoveryCode = await oldPhone.evaluate(() => navigator.clipboard.readText());
  await oldPhone.getByRole('button', { name: 'I’ve saved it' }).click();
  await oldPhone.getByText(/^Today, /).waitFor();

  const { page: newPhone } = await openApp({ seed: 'none', isPro: true });
  await newPhone.getByRole('button', { name: 'I already use Bonfolio' }).click();
  await newPhone.getByRole('button', { name: 'Enter a recovery code' }).click();
  await newPhone.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await newPhone.getByRole('button', { name: 'Connect', exact: true }).click();
  await newPhone.getByRole('tab', { name: 'Inbox' }).click();

  await expect(newPhone.getByRole('button', { name: 'Taxi Nordstern' }).first()).toBeVisible();
});

test('sets up a new phone from a NAS', async ({ openApp }) => {
  const url = NAS_LOGIN.url + randomUUID();
  const { page: oldPhone } = await openApp(OLD_PHONE_OPTIONS);
  await oldPhone.getByRole('tab', { name: 'Settings' }).click();
  await oldPhone.getByRole('button', { name: 'NAS sync' }).click();
  await saveNasLogin(oldPhone, url);
  await oldPhone.getByText(/^Today, /).waitFor();

  const { page: newPhone } = await openApp({ seed: 'none', isPro: true });
  await newPhone.getByRole('button', { name: 'I already use Bonfolio' }).click();
  await newPhone.getByRole('button', { name: 'Connect a NAS' }).click();
  await saveNasLogin(newPhone, url);
  await newPhone.getByRole('tab', { name: 'Inbox' }).click();

  await expect(newPhone.getByRole('button', { name: 'Taxi Nordstern' }).first()).toBeVisible();
});

test('offers onboarding when the NAS has no data', async ({ openApp }) => {
  const { page } = await openApp({ seed: 'none', isPro: true });
  await page.getByRole('button', { name: 'I already use Bonfolio' }).click();
  await page.getByRole('button', { name: 'Connect a NAS' }).click();

  await saveNasLogin(page, NAS_LOGIN.url + randomUUID());
  await page.getByRole('button', { name: 'Set up this device' }).click();

  await expect(page.getByRole('button', { name: 'Create my folders' })).toBeVisible();
});
