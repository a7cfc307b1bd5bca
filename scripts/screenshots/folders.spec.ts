import type { AppOptions } from '@test/browser/support/appOptions';
import { createFiledReceipt } from '@test/factories/records';

import { captureScreens } from './captureScreens';

const createOtherYearReceipts: AppOptions['createRecords'] = ({ folders, receipts }) => ({
  receipts: folders
    .slice(1, 2)
    .flatMap((folder) =>
      ['2025-11-04', null].map((date) =>
        createFiledReceipt(folder, { date, currency: receipts[0]?.currency }),
      ),
    ),
});

captureScreens(
  'folders',
  { seed: 'demo', createRecords: createOtherYearReceipts },
  async (tour) => {
    const { page, translate, pressControl, saveScreenshot } = tour;
    await pressControl('tab', translate('navigation.tabs.Folders'));
    await saveScreenshot('list');

    await pressControl('button', translate('summary.excluded.count', { count: 2 }));
    await saveScreenshot('detail');

    await pressControl('button', translate('folders.editFolder'));
    await saveScreenshot('edit');
    await pressControl('button', translate('common.save'));

    await pressControl('button', translate('receiptList.select'));
    await page.getByRole('checkbox').nth(1).click();
    await saveScreenshot('selection');
    await pressControl('button', translate('common.close'));
    await pressControl('button', translate('common.back'));

    await pressControl('button', translate('folders.newFolder'));
    await pressControl('button', translate('folders.createFolder'));
    await saveScreenshot('new');

    await page.getByRole('textbox').fill('Atelier');
    await pressControl('button', translate('folders.createFolder'));
    await pressControl('button', 'Atelier');
    await saveScreenshot('empty');
  },
);
