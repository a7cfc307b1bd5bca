import { deleteFolder } from '@/features/folders/data/deleteFolder';
import { createFiledReceipt, createFolder } from '@test/factories/records';
import { openTestServices, type TestServices } from '@test/support/openTestServices';

import { deleteReceipts } from './deleteReceipts';
import { restoreReceipts } from './restoreReceipts';
import { listDeletedReceipts } from '../domain/trash';

const folder = createFolder();
const receipt = createFiledReceipt(folder);
let services: TestServices;

beforeEach(async () => {
  services = await openTestServices({ folders: [folder], receipts: [receipt] });
  await deleteReceipts(services, [receipt.id]);
});

describe('a deleted receipt', () => {
  it('is listed in the trash', () => {
    expect(listDeletedReceipts(services.database.receipts.getRecords())).toMatchObject([
      { id: receipt.id },
    ]);
  });

  it('is restored to its folder', async () => {
    await restoreReceipts(services, [receipt.id]);

    expect(services.database.receipts.getRecords()).toMatchObject([
      { deletedAt: null, folderId: folder.id },
    ]);
  });

  it('is restored to the Inbox if its folder was deleted', async () => {
    await deleteFolder(services, folder.id);

    await restoreReceipts(services, [receipt.id]);

    expect(services.database.receipts.getRecords()).toMatchObject([
      { deletedAt: null, status: 'inbox' },
    ]);
  });
});
