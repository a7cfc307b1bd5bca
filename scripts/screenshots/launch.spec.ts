import { readDeviceUrl } from '@test/browser/support/readDeviceUrl';

import { captureScreens } from './captureScreens';
import { createServiceConnector } from '../../dev/protocol';

captureScreens('launch', { switches: { storage: 'unreadable' } }, async (tour) => {
  const { app, page, translate, pressControl, saveScreenshot } = tour;
  const deviceUrl = await readDeviceUrl(page);
  await page.getByText(translate('launch.unreadableData.title')).waitFor();
  await saveScreenshot('unreadable-data');

  await app.changeSwitches({ storage: 'available' });
  // The launch waits for the file system, whose requests now stay unanswered.
  await page.route(`${deviceUrl}calls`, () => undefined);
  await pressControl('button', translate('launch.retry'));
  await saveScreenshot('skeleton');

  await page.unrouteAll();
  await createServiceConnector(deviceUrl)('keyValueStorage').multiSet([['schemaVersion', '999']]);
  await page.reload();
  await page.getByText(translate('launch.newerSchema.title')).waitFor();
  await saveScreenshot('newer-schema');
});
