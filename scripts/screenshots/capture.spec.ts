import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';

import { captureScreens, type ScreenTour } from './captureScreens';

async function startScan({ translate, pressControl }: ScreenTour): Promise<void> {
  await pressControl('button', translate('navigation.addReceipt'));
  await pressControl('button', translate('capture.addSheet.scan.title'));
}

captureScreens('scan', { switches: { pageCount: 3, recognizer: 'slow' } }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('button', translate('navigation.addReceipt'));
  await saveScreenshot('add-sheet');

  await pressControl('button', translate('capture.addSheet.scan.title'));
  await page.getByText(translate('capture.pages.question')).waitFor();
  await saveScreenshot('pages');

  await pressControl('button', translate('common.close'));
  await saveScreenshot('discard');

  await pressControl('button', translate('capture.discardScan.keep'));
  await pressControl('button', translate('capture.pages.join.subtitle'));
  await page.getByText(translate('capture.recognition.title')).waitFor();
  await saveScreenshot('recognition');
});

captureScreens(
  'camera',
  { switches: { camera: 'denied', scanner: 'unavailable' } },
  async (tour) => {
    const { app, page, translate, pressControl, saveScreenshot } = tour;
    await startScan(tour);
    await saveScreenshot('denied');

    await pressControl('button', translate('common.close'));
    await app.changeSwitches({ camera: 'failing' });
    await startScan(tour);
    await saveScreenshot('failed');

    await app.changeSwitches({ camera: 'granted' });
    await pressControl('button', translate('common.retry'));
    await saveScreenshot('ready');

    await pressControl('button', translate('capture.camera.turnTorchOn'));
    await pressControl('button', translate('capture.camera.takePhoto'));
    await page.getByText(translate('capture.camera.retake')).waitFor();
    await saveScreenshot('page-taken');
  },
);

captureScreens('import', {}, async ({ app, page, translate, pressControl, saveScreenshot }) => {
  const largeFile = {
    name: 'Nebenkosten-2026.pdf',
    bytes: new Uint8Array(MAX_FILE_SIZE_BYTES + 1),
  };
  await app.shareFilesIn([largeFile]);
  await page.getByRole('dialog').waitFor();
  await saveScreenshot('too-large');

  await pressControl('button', translate('common.close'));
  await pressControl('button', translate('navigation.addReceipt'));
  await app.chooseFiles(
    [
      await app.createSampleFile('groceries'),
      { name: 'Wohnungsübergabeprotokoll_Lindenweg_12_Erdgeschoss.docx', bytes: new Uint8Array(9) },
      { name: 'scan.pdf', bytes: new Uint8Array() },
    ],
    () => pressControl('button', translate('capture.addSheet.documents.title')),
  );
  await page.getByText('scan.pdf').waitFor();
  await saveScreenshot('failures');

  await pressControl('button', translate('common.close'));
  await app.shareFilesIn([await app.createSampleFile('stationery')]);
  await page.getByRole('button', { name: translate('capture.review'), exact: true }).waitFor();
  await saveScreenshot('shared');
});
