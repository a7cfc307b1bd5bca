import { createFiledReceipt, createFolder } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';

import { returnOrphanedReceiptsToInbox } from './orphanedReceipts';

const folder = createFolder({ deletedAt: 1 });
const receipt = createFiledReceipt(folder, { updatedAt: 5000 });

describe('returnOrphanedReceiptsToInbox', () => {
  it('moves the receipt of a deleted folder as an automatic change', async () => {
    const services = await openTestServices({ folders: [folder], receipts: [receipt] });

    await returnOrphanedReceiptsToInbox(services);

    expect(services.database.receipts.getRecords()).toMatchObject([
      { status: 'inbox', folderId: null, updatedAt: 5001 },
    ]);
  });

  it('keeps a receipt whose folder has not arrived yet', async () => {
    const services = await openTestServices({ receipts: [receipt] });

    await returnOrphanedReceiptsToInbox(services);

    expect(services.database.receipts.getRecords()).toEqual([receipt]);
  });
});
