import { millisecondsInDay } from 'date-fns/constants';

import type { AppOptions } from '@test/browser/support/appOptions';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';

import { captureScreens } from './captureScreens';

const createDeletedReceipts: AppOptions['createRecords'] = ({ receipts }) => ({
  receipts: receipts.slice(-8).map((receipt, index) => ({
    ...receipt,
    deletedAt: TEST_TIMESTAMP - (1 + index * 4) * millisecondsInDay,
  })),
});

captureScreens('trash', { seed: 'demo', createRecords: createDeletedReceipts }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('tab', translate('navigation.tabs.Settings'));
  await pressControl('button', translate('receiptList.trash.title'));
  await saveScreenshot('list');

  await page.getByRole('button', { name: / · / }).first().click();
  await saveScreenshot('receipt');
  await pressControl('button', translate('receiptList.trash.restore'));

  await pressControl('button', translate('receiptList.select'));
  await pressControl('button', translate('receiptList.selectAll'));
  await saveScreenshot('selection');

  await pressControl('button', translate('receiptList.trash.purge'));
  await saveScreenshot('purge');

  await pressControl('button', translate('receiptList.trash.purge'));
  await page.getByText(translate('receiptList.trash.emptyTitle')).waitFor();
  await saveScreenshot('empty');
});
