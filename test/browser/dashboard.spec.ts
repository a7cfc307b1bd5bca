import { expect } from '@playwright/test';

import type { AppOptions } from './support/appOptions';
import { test } from './support/test';
import { BUSINESS_FOLDER, createBusinessReceipt } from '../factories/figures';

const JANUARY_POSITION = { x: 10, y: 40 };
const MARCH_POSITION = { x: 60, y: 40 };

const createRecords: AppOptions['createRecords'] = () => ({
  folders: [BUSINESS_FOLDER],
  receipts: [
    createBusinessReceipt({ merchant: 'Taxi Nordstern', date: '2026-03-04' }),
    createBusinessReceipt({ date: '2026-08-16' }),
    createBusinessReceipt({ merchant: 'Dachbau Wendt', grossAmount: null, vatLines: [] }),
  ],
});

test('opens the receipts of a tapped month', async ({ openApp }) => {
  const { page } = await openApp({ createRecords });

  await page.getByRole('slider').click({ position: MARCH_POSITION });
  await page.getByRole('button', { name: 'All receipts of March' }).click();

  await expect(page.getByRole('button', { name: 'Taxi Nordstern' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Papeterie/ })).toBeHidden();
});

test('selects a month by dragging', async ({ openApp }) => {
  const { page } = await openApp({ createRecords });
  const chart = page.getByRole('slider');

  await chart.dragTo(chart, {
    sourcePosition: JANUARY_POSITION,
    targetPosition: MARCH_POSITION,
    steps: 10,
  });

  await expect(chart).toHaveAttribute('aria-valuetext', 'March: income €0.00, expenses €119.00');
});

test('counts an incomplete receipt once its total is entered', async ({ openApp }) => {
  const { page } = await openApp({ createRecords });

  await page.getByRole('button', { name: '1 incomplete' }).click();
  await page.getByRole('button', { name: 'Dachbau Wendt' }).click();
  await page.getByRole('textbox', { name: 'Total' }).fill('62');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Net in 2026' })).toHaveText('−€300.00');
});

test('opens the receipts behind the profit of a quarter', async ({ openApp }) => {
  const { page } = await openApp({ createRecords });

  await page.getByRole('button', { name: 'Summary' }).click();
  await page.getByRole('radio', { name: 'Business' }).click();
  await page.getByRole('radio', { name: 'Q1' }).click();
  await page.getByRole('button', { name: 'Profit / loss' }).click();

  await expect(page.getByText('1 receipt · without VAT')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Taxi Nordstern' })).toContainText('−€100.00');
});
