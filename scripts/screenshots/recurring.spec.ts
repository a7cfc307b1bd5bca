import type { AppOptions } from '@test/browser/support/appOptions';
import { createFiledReceipt, createFolder, createRecurringEntry } from '@test/factories/records';
import { createRentEntry } from '@test/factories/recurringRent';

import { captureScreens } from './captureScreens';

const createRecords: AppOptions['createRecords'] = ({ receipts }) => {
  const folder = createFolder({ name: 'Am Markt 3', area: 'rental' });
  const importedReceipts = receipts.filter((receipt) => receipt.status === 'inbox').slice(0, 1);
  return {
    folders: [folder],
    receipts: importedReceipts.map(({ date, currency, grossAmount }) =>
      createFiledReceipt(folder, { merchant: 'Maintenance', date, currency, grossAmount }),
    ),
    recurringEntries: [
      createRentEntry(folder, '2026-12-01'),
      createRecurringEntry({ interval: 'quarterly', startDate: '2026-11-30' }),
      createRecurringEntry({ interval: 'yearly', endDate: '2026-10-05' }),
    ],
  };
};

captureScreens('recurring', { seed: 'demo', createRecords }, async (tour) => {
  const { translate, pressControl, saveScreenshot } = tour;
  await pressControl('tab', translate('navigation.tabs.Inbox'));
  await saveScreenshot('inbox-match');
  await pressControl('button', translate('recurring.match.compare'));
  await saveScreenshot('attach-offer');
  await pressControl('button', translate('recurring.attach.offer'));
  await saveScreenshot('attach-sheet');
  await pressControl('button', translate('recurring.attach.confirm'));

  await pressControl('tab', translate('navigation.tabs.Settings'));
  await pressControl('button', translate('settings.rows.recurringEntries'));
  await saveScreenshot('list');
  await pressControl('button', translate('recurring.intervals.monthly'));
  await saveScreenshot('entry-sheet');
  await pressControl('button', translate('recurring.end.action'));
  await saveScreenshot('end');
});

captureScreens('recurring-empty', {}, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('tab', translate('navigation.tabs.Settings'));
  await pressControl('button', translate('settings.rows.recurringEntries'));
  await saveScreenshot('list');
  await pressControl('button', translate('recurring.newEntry'));
  await pressControl('button', translate('recurring.repeat'));
  await saveScreenshot('intervals');
  await pressControl('radio', translate('recurring.intervals.monthly'));
  await page.getByText('2027').scrollIntoViewIfNeeded();
  await saveScreenshot('repeat-field');
});
