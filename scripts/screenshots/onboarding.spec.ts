import { captureScreens } from './captureScreens';

captureScreens(
  'onboarding',
  { seed: 'none' },
  async ({ translate, pressControl, saveScreenshot, page }) => {
    await page.getByRole('button', { name: translate('onboarding.welcome.start') }).waitFor();
    await saveScreenshot('welcome');

    await pressControl('button', translate('onboarding.welcome.returningUser'));
    await saveScreenshot('returning-user');

    await pressControl('button', translate('common.close'));
    await pressControl('button', translate('onboarding.welcome.start'));
    await pressControl('radio', translate('tax.countries.DE'));
    await saveScreenshot('country');

    await pressControl('radio', translate('tax.countries.RU'));
    await pressControl('button', translate('onboarding.setup.submit'));
    await saveScreenshot('regime-required');
  },
);
