import { expect } from '@playwright/test';

import { test } from './support/test';

test('finds a receipt by a word of its recognized text', async ({ openApp }) => {
  const { page } = await openApp({ seed: 'demo' });
  await page.getByRole('button', { name: 'Search' }).click();

  await page.getByRole('searchbox').pressSequentially('fineliner');

  await expect(page.getByRole('button', { name: /Sommerfe.*Fineliner/ }).first()).toBeVisible();
});
