import { captureScreens } from './captureScreens';

captureScreens('purchase', {}, async ({ app, translate, pressControl, saveScreenshot }) => {
  const purchaseLabel = translate('pro.unlockForPrice', { price: '€24.99' });
  await pressControl('tab', translate('navigation.tabs.Settings'));
  await saveScreenshot('locked-rows');

  await app.changeSwitches({ store: 'error' });
  await pressControl('button', translate('pro.unlock'));
  await saveScreenshot('store-unavailable');

  await app.changeSwitches({ store: 'notOwned' });
  await pressControl('button', translate('common.retry'));
  await saveScreenshot('sheet');

  await pressControl('button', translate('pro.restorePurchase'));
  await saveScreenshot('nothing-to-restore');

  for (const purchase of ['cancelled', 'error', 'pending', 'purchased'] as const) {
    await app.changeSwitches({ purchase });
    await pressControl('button', purchaseLabel);
    await saveScreenshot(purchase);
  }

  await app.changeSwitches({ store: 'notOwned' });
  await pressControl('button', translate('pro.unlock'));
  await saveScreenshot('refunded');
});
