import { captureScreens } from './captureScreens';

captureScreens(
  'settings',
  { seed: 'demo', isPro: true },
  async ({ page, translate, pressControl, saveScreenshot }) => {
    await pressControl('tab', translate('navigation.tabs.Settings'));
    await saveScreenshot('top');

    await pressControl('button', translate('settings.rows.language'));
    await saveScreenshot('language');
    await pressControl('button', translate('common.close'));

    await pressControl('button', translate('settings.rows.currency'));
    await page.getByRole('searchbox').fill('CHF');
    await pressControl('radio', 'CHF');
    await saveScreenshot('currency');
    await pressControl('button', translate('common.cancel'));

    await pressControl('button', translate('settings.rows.taxCountry'));
    await saveScreenshot('tax');
    await page.getByRole('radio', { checked: false }).nth(1).click();
    await saveScreenshot('country-change');
    await pressControl('button', translate('common.back'));
    await pressControl('button', translate('common.discard.confirm'));

    await pressControl('button', translate('settings.rows.privacy'));
    await saveScreenshot('privacy');
    await page.getByText(translate('settings.privacy.nasSync.trigger')).scrollIntoViewIfNeeded();
    await saveScreenshot('privacy-sync');
    await pressControl('button', translate('common.back'));
    await page.getByText(translate('tax.disclaimer.full')).scrollIntoViewIfNeeded();
    await saveScreenshot('bottom');

    await pressControl('button', translate('settings.rows.theme'));
    await pressControl('radio', translate('settings.theme.colors.forest'));
    await saveScreenshot('theme');
  },
);
