import { corruptDevice } from '@test/browser/support/corruptDevice';

import { captureScreens } from './captureScreens';

const CHECK_TIMEOUT_MS = 120_000;

captureScreens('data-check', { seed: 'demo' }, async (tour) => {
  const { app, page, translate, pressControl, saveScreenshot } = tour;

  await pressControl('tab', translate('navigation.tabs.Settings'));
  await pressControl('button', translate('dataCheck.title'));
  await saveScreenshot('start');

  await pressControl('button', translate('dataCheck.start'));
  await page.getByText(translate('dataCheck.status.intact')).waitFor({ timeout: CHECK_TIMEOUT_MS });
  await saveScreenshot('intact');

  await corruptDevice(app);
  await page.getByText(translate('dataCheck.unreadable.title')).waitFor();
  await saveScreenshot('banner');

  await page
    .getByRole('button', { name: translate('dataCheck.unreadable.action'), exact: true })
    .click();
  await pressControl('button', translate('dataCheck.start'));
  await page
    .getByText(translate('dataCheck.status.problems'))
    .waitFor({ timeout: CHECK_TIMEOUT_MS });
  await saveScreenshot('problems');

  await page
    .getByText(translate('dataCheck.problems.missing'), { exact: true })
    .scrollIntoViewIfNeeded();
  await saveScreenshot('receipts');
});
