import { expect } from '@playwright/test';

import { test } from './support/test';
import { createTrip } from '../factories/records';

test('logs a round trip from a recent route', async ({ openApp }) => {
  const { page } = await openApp({ createRecords: () => ({ trips: [createTrip()] }) });
  await page.getByRole('tab', { name: 'Mileage' }).click();
  await page.getByRole('button', { name: 'Add trip' }).click();

  await page.getByRole('button', { name: 'Köln → Düsseldorf', exact: true }).click();
  await page.getByRole('switch', { name: 'Round trip' }).click();
  await page.getByRole('radio', { name: 'Motorcycle' }).click();
  await expect(page.getByText('84 km × €0.20')).toBeVisible();
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect(page.getByText('€29.40')).toBeVisible();
});
