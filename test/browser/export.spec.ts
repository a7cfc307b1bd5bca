import { expect } from '@playwright/test';
import sumBy from 'lodash/sumBy';

import { test } from './support/test';
import { readArchive } from '../support/export/readArchive';
import { readPdfImageSizes, readPdfText } from '../support/export/readPdf';

const EURO_FORMAT = new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' });

test('exports a ZIP whose profit equals that of the Summary screen', async ({ openApp }) => {
  const app = await openApp({ seed: 'demo', isPro: true });
  const { page } = app;
  await page.getByRole('radio', { name: 'Business' }).click();
  await page.getByRole('button', { name: 'Summary' }).click();
  await page.getByRole('radio', { name: 'Q2' }).click();
  const profitButton = page.getByRole('button', { name: /^Profit \/ loss/ });
  const profit = (await profitButton.getAttribute('aria-label'))?.split(': ').at(-1);

  await page.getByRole('button', { name: /^Export Q2 2026/ }).click();
  const file = await app.captureSharedFile(() =>
    page.getByRole('button', { name: 'Export ZIP' }).click(),
  );

  const archive = readArchive(file.bytes);
  const csvProfit = sumBy(
    archive.readCsvRows('receipts.csv'),
    (row) =>
      Number(row['Business income without VAT']) - Number(row['Business expenses without VAT']),
  );
  expect(EURO_FORMAT.format(csvProfit)).toBe(profit);
  expect(readPdfText(archive.readFile('summary.pdf'))).toContain(`Gewinn / Verlust\n${profit}`);
});

test('exports a PDF report with the image of each selected receipt', async ({ openApp }) => {
  const app = await openApp({ seed: 'demo', isPro: true });
  const { page } = app;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Export/ }).click();

  await page.getByRole('radio', { name: 'Q1' }).click();
  await page.getByRole('radio', { name: 'PDF report' }).click();
  await page.getByRole('switch', { name: /^Include receipt images/ }).click();
  await page.getByRole('checkbox', { name: 'All folders' }).check();
  await page.getByRole('checkbox', { name: 'All folders' }).uncheck();
  await page.getByRole('checkbox', { name: 'App store proceeds, 3 receipts' }).check();
  const file = await app.captureSharedFile(() =>
    page.getByRole('button', { name: 'Export PDF' }).click(),
  );

  expect(await readPdfImageSizes(file.bytes)).toHaveLength(3);
});
