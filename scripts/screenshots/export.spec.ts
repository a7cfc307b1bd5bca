import { MISSING_FILE } from '@test/support/export/openExportServices';

import { captureScreens } from './captureScreens';

const MISSING_FILE_COUNT = 4;

captureScreens(
  'export',
  {
    seed: 'demo',
    isPro: true,
    createRecords: ({ receipts }) => ({
      receipts: receipts
        .filter(({ area, date }) => area === 'business' && date?.startsWith('2026-01'))
        .slice(0, MISSING_FILE_COUNT)
        .map((receipt) => ({ ...receipt, ...MISSING_FILE })),
    }),
  },
  async ({ app, page, translate, pressControl, saveScreenshot }) => {
    await pressControl('tab', translate('navigation.tabs.Settings'));
    await pressControl('button', translate('settings.rows.export'));
    await saveScreenshot('zip');

    await pressControl('radio', translate('dataExport.formats.pdf.name'));
    await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
    await saveScreenshot('pdf');

    await pressControl('radio', translate('dataExport.formats.zip.name'));
    await pressControl('button', translate('dataExport.csv.title'));
    await saveScreenshot('csv-numbers');
    await pressControl('button', translate('common.close'));

    await pressControl('radio', translate('summary.period.quarter', { quarter: 1 }));
    await app.changeSwitches({ storage: 'full' });
    await pressControl('button', translate('dataExport.formats.zip.action'));
    await page.getByRole('heading', { name: translate('dataExport.failure.title') }).waitFor();
    await saveScreenshot('low-storage');

    await app.changeSwitches({ storage: 'available' });
    await pressControl('button', translate('common.retry'));
    await page.getByRole('heading', { name: translate('dataExport.ready.title') }).waitFor();
    await saveScreenshot('missing-files');
    await pressControl('button', translate('common.cancel'));

    await pressControl('checkbox', translate('dataExport.allFolders'));
    await pressControl('checkbox', translate('dataExport.allFolders'));
    await saveScreenshot('empty');
  },
);
