import { createReceipt } from '@test/factories/records';
import { UBL_INVOICE } from '@test/factories/sampleInvoices';

import { captureScreens, type ScreenTour } from './captureScreens';

async function openInboxReceipt(
  { page, pressControl, translate }: ScreenTour,
  name: string,
): Promise<void> {
  // A tablet shows the editor beside the Inbox, without a close button.
  const closeButton = page.getByRole('button', { name: translate('common.close'), exact: true });
  if (await closeButton.isVisible()) await closeButton.click();
  await pressControl('tab', translate('navigation.tabs.Inbox'));
  await pressControl('button', name);
}

captureScreens('editor', { seed: 'demo' }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await openInboxReceipt(tour, translate('common.checkThis'));
  await saveScreenshot('review');

  await pressControl('button', translate('editor.viewer.open'));
  await saveScreenshot('viewer');
  await pressControl('button', translate('common.close'));

  await pressControl('button', translate('editor.vat.rate'));
  await saveScreenshot('vat-rate');
  await pressControl('button', translate('common.close'));

  await page.getByText(translate('editor.moreDetails')).scrollIntoViewIfNeeded();
  await saveScreenshot('scrolled');
  await pressControl('button', translate('editor.moreDetails'));
  await page.mouse.wheel(0, 2000);
  await saveScreenshot('details');

  const totalField = page.getByRole('textbox', { name: translate('editor.fields.grossAmount') });
  await totalField.fill('12.3.4');
  await pressControl('button', translate('common.save'));
  await saveScreenshot('invalid');
});

const STATE_RECEIPTS = [
  createReceipt({
    merchant: 'Riad Amandier',
    currency: 'MAD',
    vatLines: [{ vatRate: '20', grossAmount: 2380, vatAmount: 880 }],
  }),
  createReceipt({ merchant: 'Café Mohnwinkel', fileHash: 'a'.repeat(64), fileType: 'jpeg' }),
  createReceipt({ merchant: 'Café Mohnwinkel', createdAt: 0 }),
];

captureScreens(
  'editor-state',
  { createRecords: () => ({ receipts: STATE_RECEIPTS }) },
  async (tour) => {
    const { app, translate, pressControl, saveScreenshot } = tour;
    await pressControl('button', translate('navigation.addReceipt'));
    await pressControl('button', translate('capture.addSheet.manual.title'));
    await saveScreenshot('new-entry');

    await openInboxReceipt(tour, 'Riad Amandier');
    await saveScreenshot('rate-missing');

    await openInboxReceipt(tour, 'Café Mohnwinkel');
    await saveScreenshot('file-missing');
    await pressControl('button', translate('common.save'));
    await saveScreenshot('duplicate');
    await pressControl('button', translate('common.cancel'));

    await app.shareFilesIn([
      { name: 'damaged.pdf', bytes: Buffer.from('%PDF-1.7 truncated') },
      { name: 'invoice.xml', bytes: Buffer.from(UBL_INVOICE) },
    ]);
    await openInboxReceipt(tour, translate('receipts.flags.unrecognized'));
    await saveScreenshot('not-read');

    await openInboxReceipt(tour, 'Sommerfeld GmbH');
    await saveScreenshot('e-invoice');
    await pressControl('button', translate('editor.viewer.open'));
    await saveScreenshot('e-invoice-viewer');
  },
);
