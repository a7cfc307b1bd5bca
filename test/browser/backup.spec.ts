import { expect } from '@playwright/test';

import { sortById } from '@/core/records/sortById';

import { detachMostFiles } from './support/detachMostFiles';
import { test } from './support/test';

test('moves the data to a new phone with a backup', async ({ openApp }) => {
  const oldPhone = await openApp({ seed: 'demo', isPro: true, createRecords: detachMostFiles });
  await oldPhone.page.getByRole('tab', { name: 'Settings' }).click();
  await oldPhone.page.getByRole('button', { name: 'Backup and restore' }).click();
  const backup = await oldPhone.captureSharedFile(() =>
    oldPhone.page.getByRole('button', { name: 'Create backup' }).click(),
  );
  await expect(oldPhone.page.getByRole('heading', { name: 'Backed up today' })).toBeVisible();

  // With motion, the toast after the restore slides across the tab bar and can take its click.
  const { page, chooseFiles, readRecords } = await openApp({
    seed: 'none',
    isPro: true,
    isMotionReduced: true,
  });
  await page.getByRole('button', { name: 'I already use Bonfolio' }).click();
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await chooseFiles([backup], () =>
    page.getByRole('button', { name: 'Restore from a file' }).click(),
  );
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Check my data' }).click();
  await page.getByRole('button', { name: 'Start check' }).click();
  await page.getByRole('heading', { name: 'Everything is in order' }).waitFor();
  expect(sortById((await readRecords()).receipts)).toEqual(
    sortById((await oldPhone.readRecords()).receipts),
  );
});
