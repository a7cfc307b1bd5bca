import { detachMostFiles } from '@test/browser/support/detachMostFiles';
import { createReceipt } from '@test/factories/records';
import { createBackupBytes } from '@test/support/backup/backupBytes';
import { openPopulatedDevice } from '@test/support/backup/openPopulatedDevice';

import { captureScreens, type ScreenTour } from './captureScreens';

async function openBackupScreen({ translate, pressControl }: ScreenTour): Promise<void> {
  await pressControl('tab', translate('navigation.tabs.Settings'));
  await pressControl('button', translate('pro.features.backup.title'));
}

function chooseArchive(
  { app, translate, pressControl }: ScreenTour,
  bytes: Uint8Array,
): Promise<void> {
  return app.chooseFiles([{ name: 'backup.zip', bytes }], () =>
    pressControl('button', translate('backup.restore.action')),
  );
}

captureScreens(
  'backup',
  { seed: 'demo', isPro: true, createRecords: detachMostFiles },
  async (tour) => {
    const { app, page, translate, pressControl, saveScreenshot } = tour;
    await openBackupScreen(tour);
    await saveScreenshot('none');

    const { bytes } = await app.captureSharedFile(() =>
      pressControl('button', translate('backup.create.action')),
    );
    await chooseArchive(tour, bytes.slice(0, 1000));
    await page.getByText(translate('backup.invalid.title')).waitFor();
    await saveScreenshot('invalid');

    await chooseArchive(tour, await createBackupBytes(await openPopulatedDevice()));
    await page.getByText(translate('backup.plan.title')).waitFor();
    await saveScreenshot('plan');

    await app.changeSwitches({ storage: 'full' });
    await pressControl('button', translate('backup.plan.confirm'));
    await page.getByText(translate('backup.restore.failureTitle')).waitFor();
    await saveScreenshot('disk-full');
  },
);

const receiptWithMissingFile = createReceipt({ fileHash: '0'.repeat(64), fileType: 'jpeg' });

captureScreens(
  'backup-incomplete',
  { isPro: true, createRecords: () => ({ receipts: [receiptWithMissingFile] }) },
  async (tour) => {
    await openBackupScreen(tour);
    await tour.pressControl('button', tour.translate('backup.create.action'));
    await tour.page.getByText(tour.translate('backup.incomplete.title')).waitFor();
    await tour.saveScreenshot('sheet');
  },
);

captureScreens('backup-new-phone', { seed: 'none', isPro: true }, async (tour) => {
  await tour.pressControl('button', tour.translate('onboarding.welcome.returningUser'));
  await tour.pressControl('button', tour.translate('onboarding.returningUser.backup.title'));
  await tour.saveScreenshot('start');
});
