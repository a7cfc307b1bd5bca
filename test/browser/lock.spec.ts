import { expect } from '@playwright/test';

import { test } from './support/test';

test('reports a file that was shared while locked after unlocking', async ({ openApp }) => {
  const app = await openApp();
  const { page } = app;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await app.changeSwitches({ unlock: 'rejected' });
  await app.sendToBackground();
  await app.shareFilesIn([await app.createSampleFile('roofer')]);
  await expect(page.getByRole('heading')).toHaveText('Bonfolio is locked');

  await app.changeSwitches({ unlock: 'authenticated' });
  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByRole('alert')).toHaveText('1 receipt added');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeVisible();
});
