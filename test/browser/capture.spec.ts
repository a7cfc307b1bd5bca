import { expect } from '@playwright/test';

import { test } from './support/test';

test('joins two photos from the fallback camera and opens what it read', async ({ openApp }) => {
  const { page } = await openApp({
    switches: { scanner: 'unavailable', sample: 'stationery', recognizer: 'slow' },
  });

  await page.getByRole('button', { name: 'Add receipt' }).click();
  await page.getByRole('button', { name: 'Scan with camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('1 page taken')).toBeVisible();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('2 pages taken')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'One receipt' }).click();

  await expect(page.getByText('Page 1 of 2 read')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Total', exact: true })).toHaveValue('55.90');
});
