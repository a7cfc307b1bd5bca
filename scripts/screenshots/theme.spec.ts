import { captureScreens } from './captureScreens';

captureScreens(
  'theme',
  { seed: 'demo', isPro: true, deviceSettings: { theme: 'rose' } },
  async ({ translate, pressControl, saveScreenshot }) => {
    await saveScreenshot('home');

    await pressControl('tab', translate('navigation.tabs.Inbox'));
    await saveScreenshot('inbox');
  },
);
