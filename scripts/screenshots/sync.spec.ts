import { randomUUID } from 'node:crypto';

import { NAS_LOGIN } from '@test/fakes/createMemoryNasServer';

import { captureScreens } from './captureScreens';

captureScreens('sync-nas', { isPro: true }, async (tour) => {
  const { app, page, translate, pressControl, saveScreenshot } = tour;
  const passwordField = page.getByLabel(translate('sync.nas.password'), { exact: true });
  await pressControl('tab', translate('navigation.tabs.Settings'));
  await pressControl('button', translate('pro.features.nasSync.title'));
  await page.getByLabel(translate('sync.nas.url')).fill(NAS_LOGIN.url + randomUUID());
  await page.getByLabel(translate('sync.nas.user'), { exact: true }).fill(NAS_LOGIN.user);
  await passwordField.fill('wrong');
  await pressControl('button', translate('sync.nas.test'));
  await page.getByText(translate('sync.failures.wrongPassword.cause')).waitFor();
  await saveScreenshot('wrong-password');

  await passwordField.fill(NAS_LOGIN.password);
  await pressControl('button', translate('common.save'));
  await page.getByText(translate('sync.status.today', { time: '' })).waitFor();
  await app.changeSwitches({ network: 'offline' });
  await pressControl('button', translate('sync.status.syncNow'));
  await page.getByText(translate('sync.paused.dataIsSafe')).waitFor();
  await saveScreenshot('paused');

  await pressControl('radio', translate('sync.modes.off'));
  await saveScreenshot('turn-off');

  await pressControl('button', translate('common.back'));
  await saveScreenshot('banner');
});

captureScreens('sync-cloud', { isPro: true }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('tab', translate('navigation.tabs.Settings'));
  await pressControl('button', translate('pro.features.cloudSync.title'));
  await saveScreenshot('off');

  await pressControl('button', translate('sync.cloud.turnOn'));
  await page.getByText(translate('sync.code.copy')).waitFor();
  await saveScreenshot('code');

  await pressControl('button', translate('sync.replacement.action'));
  await saveScreenshot('replace-code');

  await pressControl('button', translate('common.cancel'));
  await pressControl('button', translate('sync.code.done'));
  await saveScreenshot('on');

  await pressControl('button', translate('sync.deletion.action'));
  await saveScreenshot('delete');

  await pressControl('button', translate('common.cancel'));
  await pressControl('button', translate('sync.entry.title'));
  await saveScreenshot('code-entry');
});
