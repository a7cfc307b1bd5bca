import {
  createFiledReceipt,
  createFolder,
  createRecurringEntry,
  createTrip,
} from '@test/factories/records';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';
import { openTestServices, type SeedData } from '@test/support/openTestServices';

import { deleteFolder } from './deleteFolder';

const folder = createFolder();
const entry = createRecurringEntry({
  template: { ...createRecurringEntry().template, folderId: folder.id },
});

describe('deleteFolder', () => {
  it.each<[string, SeedData]>([
    ['receipts', { receipts: [createFiledReceipt(folder)] }],
    ['trips', { trips: [createTrip({ folderId: folder.id })] }],
    ['recurringEntries', { recurringEntries: [entry] }],
  ])('refuses a folder that has %s', async (type, records) => {
    const services = await openTestServices({ folders: [folder], ...records });

    expect(await deleteFolder(services, folder.id)).toEqual({
      kind: 'notEmpty',
      content: { type, count: 1 },
    });
  });

  it.each<[string, SeedData]>([
    ['nothing', {}],
    ['only a deleted receipt', { receipts: [createFiledReceipt(folder, { deletedAt: 1 })] }],
    ['only an ended recurring entry', { recurringEntries: [{ ...entry, endDate: '2026-12-18' }] }],
  ])('deletes a folder that has %s', async (_description, records) => {
    const services = await openTestServices({ folders: [folder], ...records });

    await deleteFolder(services, folder.id);

    expect(services.database.folders.getRecord(folder.id)?.deletedAt).toBe(TEST_TIMESTAMP);
  });
});
