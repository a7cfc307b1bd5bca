import { captureScreens } from './captureScreens';

captureScreens('search', { seed: 'demo' }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('button', translate('dashboard.search'));
  await page.getByRole('searchbox').fill('49');
  await saveScreenshot('results');

  await pressControl('button', translate('search.filters.allYears'));
  await pressControl('radio', '2026');
  await page.getByLabel(translate('search.filters.minAmount'), { exact: true }).fill('20');
  const maxAmountField = page.getByLabel(translate('search.filters.maxAmount'), { exact: true });
  await maxAmountField.fill('5');
  await pressControl('button', translate('search.filters.apply'));
  await saveScreenshot('invalid-range');

  await maxAmountField.fill('500');
  await saveScreenshot('filters');

  await page.getByRole('button').last().click();
  await page.getByRole('searchbox').fill('xyz');
  await saveScreenshot('no-matches');
});
