import { expect } from '@playwright/test';

import type { RunningApp } from './support/launchApp';
import { test } from './support/test';

const DESKTOP_VIEWPORT = { width: 1400, height: 900 };

async function countReceipts(app: RunningApp): Promise<number> {
  return (await app.readRecords()).receipts.length;
}

test('gives the app the window of the selected device', async ({ openApp }) => {
  const { page } = await openApp({ viewport: DESKTOP_VIEWPORT });
  await page.goto('/');

  await page.getByRole('radio', { name: 'Tablet', exact: true }).click();

  await expect(page.frameLocator('iframe').locator('html')).toHaveJSProperty('clientWidth', 1180);
});

test('keeps the selected device after a reload', async ({ openApp }) => {
  const { page } = await openApp({ viewport: DESKTOP_VIEWPORT });
  await page.goto('/');
  const tabletOption = page.getByRole('radio', { name: 'Tablet', exact: true });
  await tabletOption.click();

  await page.reload();

  await expect(tabletOption).toBeChecked();
});

test('loads a demo year', async ({ openApp }) => {
  const app = await openApp({ seed: 'none', viewport: DESKTOP_VIEWPORT });
  await app.page.goto('/');

  await app.page.getByRole('button', { name: 'Load a demo year' }).click();
  await app.page.waitForEvent('framenavigated', { timeout: 120_000 });

  expect(await countReceipts(app)).toBeGreaterThan(180);
});

test('erases all data from a narrow window', async ({ openApp }) => {
  const app = await openApp();
  await app.page.goto('/');

  await app.page.getByRole('button', { name: 'Dev menu' }).click();
  await app.page.getByRole('button', { name: 'Erase all data' }).click();

  await expect.poll(async () => (await app.readRecords()).folders).toEqual([]);
});
