import { createTaskControl } from '@test/factories/createTaskControl';
import { createPdfBytes } from '@test/factories/documentBytes';
import { createReceipt } from '@test/factories/records';
import { saveReceiptWithOriginal } from '@test/factories/saveReceiptWithOriginal';
import { storeOriginal } from '@test/factories/storeOriginal';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';
import { corruptOriginal, corruptReceiptPartition } from '@test/faults/corruptStorage';
import { flushPromises } from '@test/support/flushPromises';
import { openTestServices } from '@test/support/openTestServices';

import { checkData } from './checkData';

it('groups the originals by their condition', async () => {
  const services = await openTestServices();
  const { fileHash: intactHash } = await saveReceiptWithOriginal(services);
  const { fileHash: missingHash } = await saveReceiptWithOriginal(services);
  const { fileHash: damagedHash } = await saveReceiptWithOriginal(services);
  await services.mediaStore.remove(missingHash);
  await corruptOriginal(services, damagedHash);

  const { fileHashes } = await checkData(services, createTaskControl());

  expect(fileHashes).toEqual({
    intact: [intactHash],
    missing: [missingHash],
    damaged: [damagedHash],
  });
});

it('reports progress after each file', async () => {
  const services = await openTestServices();
  await saveReceiptWithOriginal(services);
  await saveReceiptWithOriginal(services);
  const onProgress = jest.fn();

  await checkData(services, createTaskControl({ onProgress }));

  expect(onProgress.mock.calls).toEqual([
    [{ checkedFileCount: 1, totalFileCount: 2 }],
    [{ checkedFileCount: 2, totalFileCount: 2 }],
  ]);
});

it('returns a file without a receipt to the Inbox once', async () => {
  const services = await openTestServices();
  const { fileHash } = await storeOriginal(services, await createPdfBytes('Summe 23,80'));

  await checkData(services, createTaskControl());
  await checkData(services, createTaskControl());

  expect(services.database.receipts.getRecords()).toMatchObject([
    { status: 'inbox', recognitionStatus: 'pending', fileType: 'pdf', fileHash },
  ]);
});

it('does not recover the file of a recently deleted receipt', async () => {
  const services = await openTestServices();
  await saveReceiptWithOriginal(services, { deletedAt: TEST_TIMESTAMP });

  expect((await checkData(services, createTaskControl())).recoveredFileCount).toBe(0);
});

it('does not recover a file whose import is still running', async () => {
  const services = await openTestServices();
  const original = await storeOriginal(services, await createPdfBytes('Summe 23,80'));
  const runningImport = services.mediaStore.runExclusive(async () => {
    await flushPromises();
    await services.database.saveChanges(() => ({ receipts: [createReceipt(original)] }));
  });

  await Promise.all([checkData(services, createTaskControl()), runningImport]);

  expect(services.database.receipts.getRecords()).toHaveLength(1);
});

it('recovers the original of a receipt in an unreadable partition', async () => {
  const intactServices = await openTestServices();
  const { id } = await saveReceiptWithOriginal(intactServices);
  const services = await corruptReceiptPartition(intactServices, id);

  expect(await checkData(services, createTaskControl())).toMatchObject({
    unreadablePartitionCount: 1,
    recoveredFileCount: 1,
  });
});
