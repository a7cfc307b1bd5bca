import { createPickedFile } from '@test/factories/createPickedFile';
import { createJpegBytes } from '@test/factories/documentBytes';
import { createReceipt } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';

import { attachFile } from './attachFile';

const bytes = createJpegBytes('Summe 99,00');

describe('attachFile', () => {
  it('adds the file and keeps the entered values', async () => {
    const receipt = createReceipt();
    const services = await openTestServices({ receipts: [receipt] });

    await attachFile(services, receipt.id, await createPickedFile(services, 'photo.jpg', bytes));

    expect(services.database.receipts.getRecords()).toMatchObject([
      { fileType: 'jpeg', grossAmount: 2380, recognitionStatus: 'skipped' },
    ]);
  });

  it('never replaces a file', async () => {
    const receipt = createReceipt({ fileHash: 'a'.repeat(64), fileType: 'pdf' });
    const services = await openTestServices({ receipts: [receipt] });
    const file = await createPickedFile(services, 'photo.jpg', bytes);

    expect(await attachFile(services, receipt.id, file)).toEqual({ kind: 'receiptChanged' });
  });
});
