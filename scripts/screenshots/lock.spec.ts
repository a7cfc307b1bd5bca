import { captureScreens } from './captureScreens';

captureScreens(
  'lock',
  { deviceSettings: { lockEnabled: true }, switches: { unlock: 'rejected' } },
  async ({ app, translate, pressControl, saveScreenshot }) => {
    await saveScreenshot('locked');

    await app.changeSwitches({ unlock: 'unavailable' });
    await pressControl('button', translate('lock.unlock'));
    await pressControl('tab', translate('navigation.tabs.Settings'));
    await saveScreenshot('no-passcode');
  },
);
