import { expect } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { AppOptions } from '@test/browser/support/appOptions';
import { test } from '@test/browser/support/test';

const SCREEN_DIRECTORY = 'screenshots/readme';
const OUTPUT_PATH = 'docs/images/screens.png';
const MAX_BYTE_COUNT = 700_000;
/** Every length here and in the page is a multiple of 8, so no screen is resampled. */
const SCALE_FACTOR = 11 / 8;
const APP_OPTIONS: Partial<AppOptions> = {
  seed: 'demo',
  viewport: { width: 392, height: 848 },
  isMotionReduced: true,
  deviceScaleFactor: SCALE_FACTOR,
};

test.use({ deviceScaleFactor: SCALE_FACTOR });

test('README image', async ({ openApp, page }) => {
  const lightApp = await openApp(APP_OPTIONS);
  await lightApp.page.getByRole('heading', { name: 'Overview' }).waitFor();
  await lightApp.saveScreenshot(`${SCREEN_DIRECTORY}/home.png`);
  await lightApp.page.getByRole('tab', { name: 'Inbox' }).click();
  await lightApp.saveScreenshot(`${SCREEN_DIRECTORY}/inbox.png`);
  await lightApp.page.getByRole('button', { name: 'Review all' }).click();
  await lightApp.saveScreenshot(`${SCREEN_DIRECTORY}/editor.png`);

  const darkApp = await openApp({ ...APP_OPTIONS, colorScheme: 'dark' });
  await darkApp.page.getByRole('button', { name: 'Summary' }).click();
  await darkApp.page.getByRole('radio', { name: 'Business' }).click();
  await darkApp.saveScreenshot(`${SCREEN_DIRECTORY}/summary.png`);

  await page.goto(pathToFileURL(path.join(__dirname, 'readmeImage.html')).href);
  const image = await page.getByRole('main').screenshot({ path: OUTPUT_PATH });

  expect(image.byteLength).toBeLessThan(MAX_BYTE_COUNT);
});
