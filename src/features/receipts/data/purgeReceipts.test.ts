import type { Receipt } from '@/core/records/receipt';
import { importFiles } from '@/features/capture/data/importFiles';
import { createPickedFile } from '@test/factories/createPickedFile';
import { createJpegBytes } from '@test/factories/documentBytes';
import { createReceipt, createReceiptText } from '@test/factories/records';
import { storeOriginal } from '@test/factories/storeOriginal';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';
import { flushPromises } from '@test/support/flushPromises';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';

import { purgeExpiredReceipts, purgeReceipts } from './purgeReceipts';
import { createPreviewCache } from './rendering/createPreviewCache';
import { TRASH_RETENTION_MS } from '../domain/trash';

const bytes = createJpegBytes('Summe 23,80');
const receipt = createReceipt({ updatedAt: 5000, deletedAt: TEST_TIMESTAMP });

/** Stores `receipt` and `otherReceipts` with one shared file and its thumbnail. */
async function openServicesWithFile(otherReceipts: Receipt[] = []): Promise<TestServices> {
  const services = await openTestServices();
  const file = await storeOriginal(services, bytes);
  await createPreviewCache(services).loadPreview({ ...file, size: 'thumbnail', pageIndex: 0 });
  await services.database.saveChanges(() => ({
    receiptTexts: [createReceiptText({ id: receipt.id, ocrText: 'Summe 23,80' })],
    receipts: [receipt, ...otherReceipts].map((record) => ({ ...record, ...file })),
  }));
  return services;
}

describe('purgeReceipts', () => {
  it('leaves a tombstone without content, as an automatic change', async () => {
    const services = await openServicesWithFile();

    await purgeReceipts(services, [receipt.id]);

    expect(services.database.receiptTexts.getRecord(receipt.id)?.ocrText).toBe('');
    expect(services.database.receipts.getRecords()).toMatchObject([
      { isPurged: true, updatedAt: 5001, merchant: null, grossAmount: null, fileHash: null },
    ]);
  });

  it('removes the original and its previews', async () => {
    const services = await openServicesWithFile();

    await purgeReceipts(services, [receipt.id]);

    expect(services.fileSystem.files.size).toBe(0);
  });

  it.each([null, 1])('keeps the file of another receipt with deletedAt %p', async (deletedAt) => {
    const services = await openServicesWithFile([createReceipt({ deletedAt })]);

    await purgeReceipts(services, [receipt.id]);

    expect(await services.mediaStore.listHashes()).toHaveLength(1);
  });

  it('keeps the file while a partition is unreadable', async () => {
    const services = await openServicesWithFile();
    await services.keyValueStorage.multiSet([['receipts/xx', '[{']]);

    await purgeReceipts(await reopenTestServices(services), [receipt.id]);

    expect(await services.mediaStore.listHashes()).toHaveLength(1);
  });

  it('keeps a file that a running import has stored but not yet recorded', async () => {
    const services = await openServicesWithFile();
    const file = await createPickedFile(services, 'again.jpg', bytes);
    const purges: Promise<void>[] = [];
    jest.spyOn(services.mediaStore, 'put').mockImplementation(() => {
      purges.push(purgeReceipts(services, [receipt.id]));
      return flushPromises();
    });

    await importFiles(services, [file], { source: 'import' });
    await Promise.all(purges);

    expect(await services.mediaStore.listHashes()).toHaveLength(1);
  });

  it('ignores a receipt that is not in the trash', async () => {
    const activeReceipt = createReceipt();
    const services = await openTestServices({ receipts: [activeReceipt] });

    await purgeReceipts(services, [activeReceipt.id]);

    expect(services.database.receipts.getRecords()).toEqual([activeReceipt]);
  });
});

describe('purgeExpiredReceipts', () => {
  it.each([
    ['keeps a receipt for 30 days', 'off', TRASH_RETENTION_MS - 1, false],
    ['purges a receipt after 30 days', 'off', TRASH_RETENTION_MS, true],
    ['purges nothing while sync is on', 'cloud', TRASH_RETENTION_MS, false],
  ] as const)('%s', async (_description, syncMode, elapsedMs, isPurged) => {
    const services = await openTestServices({ receipts: [receipt], deviceSettings: { syncMode } });
    services.clock.advanceTime(elapsedMs);

    await purgeExpiredReceipts(services);

    expect(services.database.receipts.getRecords()).toMatchObject([{ isPurged }]);
  });
});
