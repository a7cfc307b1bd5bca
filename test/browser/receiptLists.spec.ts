import { expect } from '@playwright/test';
import times from 'lodash/times';

import { test } from './support/test';
import { createReceipt } from '../factories/records';

test('moves inbox receipts into a new folder that shows their total', async ({ openApp }) => {
  const receipts = [createReceipt({ grossAmount: 2380 }), createReceipt({ grossAmount: 1000 })];
  const { page } = await openApp({ createRecords: () => ({ receipts }) });

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Move to folder' }).click();
  await page.getByRole('button', { name: 'New folder' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Studio');
  await page.getByRole('button', { name: 'Create folder' }).click();
  await page.getByRole('button', { name: 'Move 2 receipts' }).click();
  await page.getByRole('tab', { name: 'Folders' }).click();

  await expect(page.getByRole('button', { name: 'Studio 2 receipts −€33.80' })).toBeVisible();
});

test('mounts only the visible rows of 5,000 selected receipts', async ({ openApp }) => {
  const receipts = times(5000, (grossAmount) => createReceipt({ grossAmount }));
  const { page } = await openApp({ createRecords: () => ({ receipts }) });

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();

  await expect(page.getByRole('heading', { name: '5,000 selected' })).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});

test('keeps a draft beside the Inbox through a row change and a rotation', async ({ openApp }) => {
  const receipts = [createReceipt(), createReceipt({ merchant: 'Taxi Nordstern', createdAt: 1 })];
  const { page } = await openApp({ viewport: 'tablet', createRecords: () => ({ receipts }) });
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await noteField.fill('Pens for the workshop');

  await page.getByRole('button', { name: 'Taxi Nordstern' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeHidden();
  await expect(noteField).toHaveValue('Pens for the workshop');
});

test('mounts no further rows while the editor covers the list', async ({ openApp }) => {
  const receipts = times(5000, (grossAmount) => createReceipt({ merchant: 'Kiosk', grossAmount }));
  const { page } = await openApp({ createRecords: () => ({ receipts }) });
  await page.getByRole('tab', { name: 'Inbox' }).click();

  await page.getByRole('button', { name: 'Review all' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Paid in cash');

  expect(await page.getByText('Kiosk').count()).toBeLessThan(50);
});
