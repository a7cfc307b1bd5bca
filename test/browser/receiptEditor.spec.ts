import { expect, type Page } from '@playwright/test';

import { test } from './support/test';

async function scanReceipt(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add receipt' }).click();
  await page.getByRole('button', { name: /^Scan with camera/ }).click();
}

test('keeps what is typed during recognition, and files the receipt', async ({ openApp }) => {
  const app = await openApp({ switches: { sample: 'stationery', recognizer: 'slow' } });
  const { page } = app;
  await scanReceipt(page);
  await page.getByRole('button', { name: 'Enter details myself' }).click();

  await page.getByLabel('Merchant').fill('Paper shop');
  await expect(page.getByLabel('Total', { exact: true })).toHaveValue('55.90', { timeout: 60_000 });
  await page.getByRole('button', { name: /^Destination/ }).click();
  await page.getByRole('radio', { name: /^Operating expenses/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText(/^Saved to Operating expenses/)).toBeVisible();
  expect((await app.readRecords()).receipts).toMatchObject([
    { status: 'filed', merchant: 'Paper shop', vatLines: [{ vatAmount: 380 }, { vatAmount: 210 }] },
  ]);
});

test('calculates VAT while the total of a manual entry is typed', async ({ openApp }) => {
  const { page } = await openApp();
  await page.getByRole('button', { name: 'Add receipt' }).click();
  await page.getByRole('button', { name: /^Enter manually/ }).click();

  await page.getByRole('button', { name: 'Add VAT line' }).click();
  await page.getByLabel('Total', { exact: true }).pressSequentially('59,5');

  await expect(page.getByLabel('VAT 19%', { exact: true })).toHaveValue('9.50');
});

test('enlarges the full-screen image on a double tap', async ({ openApp }) => {
  const { page } = await openApp({ switches: { recognizer: 'failing' } });
  await scanReceipt(page);
  await page.getByRole('button', { name: 'View full screen' }).click();
  const viewport = page.getByRole('img', { name: 'Image of the receipt' });

  await viewport.dblclick();

  await expect.poll(() => viewport.locator('img').boundingBox()).toMatchObject({ width: 975 });
});
