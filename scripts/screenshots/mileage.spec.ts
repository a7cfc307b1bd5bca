import { captureScreens } from './captureScreens';

captureScreens('mileage', { seed: 'demo', switches: { location: 'denied' } }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('tab', translate('navigation.tabs.Mileage'));
  await saveScreenshot('list');

  await pressControl('button', translate('mileage.vehicleRates.car'));
  await saveScreenshot('rates');
  await pressControl('button', translate('mileage.vehicles.motorcycle'));
  await saveScreenshot('rate-sheet');
  await page
    .getByRole('button', { name: translate('common.close') })
    .last()
    .click();
  await pressControl('button', translate('common.back'));

  await pressControl('button', '→');
  await saveScreenshot('trip');
  await pressControl('button', translate('mileage.deletion.action'));
  await saveScreenshot('delete');
  await pressControl('button', translate('common.cancel'));

  await pressControl('button', translate('mileage.repeatTrip'));
  await saveScreenshot('repeated-trip');
  await page.getByPlaceholder('0', { exact: true }).fill('2400');
  await pressControl('button', translate('mileage.location.from'));
  await pressControl('button', translate('mileage.saveTrip'));
  await saveScreenshot('errors');

  await pressControl('radio', translate('common.areas.rental'));
  await pressControl('radio', translate('mileage.vehicles.bike'));
  await page.getByText(translate('mileage.rateNotices.unknown')).scrollIntoViewIfNeeded();
  await saveScreenshot('no-rate');
});

captureScreens('mileage-empty', {}, async ({ translate, pressControl, saveScreenshot }) => {
  await pressControl('tab', translate('navigation.tabs.Mileage'));
  await saveScreenshot('list');
  await pressControl('button', translate('mileage.addTrip'));
  await saveScreenshot('new-trip');
});
