import { millisecondsInDay } from 'date-fns/constants';

import { isInInbox } from '@/features/receipts/domain/receiptLists';
import type { AppOptions } from '@test/browser/support/appOptions';
import { createReceipt } from '@test/factories/records';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';

import { captureScreens } from './captureScreens';

const MISSING_FILE = { source: 'import', fileHash: 'a'.repeat(64), fileType: 'jpeg' } as const;

const createFlaggedReceipts: AppOptions['createRecords'] = ({ receipts }) => {
  const { merchant, date, grossAmount, currency } = receipts.find(isInInbox) ?? createReceipt();
  const blankValues = { merchant: null, date: null, grossAmount: null };
  return {
    receipts: [
      { ...blankValues, ...MISSING_FILE, recognitionStatus: 'pending' as const },
      { ...blankValues, source: 'share' as const, recognitionStatus: 'failed' as const },
      { merchant, date, grossAmount, currency },
      { merchant: 'Posada Orquídea', currency: 'VES', grossAmount: 900_000 },
    ].map((values, index) =>
      createReceipt({ ...values, createdAt: TEST_TIMESTAMP + millisecondsInDay - index }),
    ),
  };
};

captureScreens('inbox', { seed: 'demo' }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('tab', translate('navigation.tabs.Inbox'));
  await saveScreenshot('list');

  await pressControl('button', translate('receiptList.select'));
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
  await saveScreenshot('selection');

  await page.getByRole('button', { name: translate('common.delete'), exact: true }).click();
  await saveScreenshot('delete');
  await pressControl('button', translate('common.cancel'));

  await pressControl('button', translate('receiptList.selectAll'));
  await pressControl('button', translate('receiptList.move.action'));
  await page.getByRole('radio').nth(1).click();
  await saveScreenshot('move');

  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByText(translate('inbox.empty.title')).waitFor();
  await saveScreenshot('empty');
});

captureScreens('flags', { seed: 'demo', createRecords: createFlaggedReceipts }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await pressControl('tab', translate('navigation.tabs.Inbox'));
  await saveScreenshot('inbox');

  await pressControl('button', translate('receiptList.select'));
  await pressControl('button', translate('receiptList.selectAll'));
  await pressControl('button', translate('receiptList.move.action'));
  await page.getByRole('radio').first().click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await saveScreenshot('duplicates');

  await pressControl('button', translate('receiptList.duplicates.skip'));
  await page.getByRole('button', { name: translate('common.undo') }).waitFor();
  await saveScreenshot('moved');
});
