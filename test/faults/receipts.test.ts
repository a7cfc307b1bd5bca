import isMatch from 'lodash/isMatch';

import type { Receipt } from '@/core/records/receipt';
import { deleteReceipts } from '@/features/receipts/data/deleteReceipts';
import { getReceipts } from '@/features/receipts/data/getReceipts';
import { moveReceipts } from '@/features/receipts/data/moveReceipts';
import { purgeReceipts } from '@/features/receipts/data/purgeReceipts';
import { restoreReceipts } from '@/features/receipts/data/restoreReceipts';
import { saveReceipt } from '@/features/receipts/data/saveReceipt';

import { FAULT_MODES } from './injectFault';
import { listMissingFileHashes } from './listMissingFileHashes';
import { runWithEachFault } from './runWithEachFault';
import { createJpegBytes } from '../factories/documentBytes';
import { createFolder, createReceipt, createReceiptText } from '../factories/records';
import { storeOriginal } from '../factories/storeOriginal';
import { TEST_TIMESTAMP } from '../fakes/createFakeClock';
import { openTestServices, type TestServices } from '../support/openTestServices';

interface Scenario {
  name: string;
  initialFields: Partial<Receipt>;
  expectedFields: Partial<Receipt>;
  runOperation: (services: TestServices) => Promise<unknown>;
}

/** In two partitions, so that a fault can occur between their writes. */
const RECEIPT_IDS = [
  '00000000-0000-4000-8000-000000000000',
  'ff000000-0000-4000-8000-000000000000',
];
const folder = createFolder();

const SCENARIOS: Scenario[] = [
  {
    name: 'save',
    initialFields: { grossAmount: 2380 },
    expectedFields: { grossAmount: 500 },
    async runOperation(services) {
      for (const openedReceipt of getReceipts(services.database, RECEIPT_IDS)) {
        await saveReceipt(services, { openedReceipt, values: { grossAmount: 500 } });
      }
    },
  },
  {
    name: 'move',
    initialFields: { status: 'inbox', folderId: null },
    expectedFields: { status: 'filed', folderId: folder.id },
    runOperation: (services) =>
      moveReceipts(services, { receiptIds: RECEIPT_IDS, folderId: folder.id }),
  },
  {
    name: 'delete',
    initialFields: { deletedAt: null },
    expectedFields: { deletedAt: TEST_TIMESTAMP, isPurged: false },
    runOperation: (services) => deleteReceipts(services, RECEIPT_IDS),
  },
  {
    name: 'restore',
    initialFields: { deletedAt: 1 },
    expectedFields: { deletedAt: null },
    runOperation: (services) => restoreReceipts(services, RECEIPT_IDS),
  },
  {
    name: 'purge',
    initialFields: { deletedAt: 1, isPurged: false },
    expectedFields: { isPurged: true, fileHash: null },
    runOperation: (services) => purgeReceipts(services, RECEIPT_IDS),
  },
];

async function openServicesWithReceipts(fields: Partial<Receipt>): Promise<TestServices> {
  const services = await openTestServices({ folders: [folder] });
  for (const id of RECEIPT_IDS) {
    const file = await storeOriginal(services, createJpegBytes(id));
    await services.database.saveChanges(() => ({
      receiptTexts: [createReceiptText({ id, ocrText: id })],
      receipts: [createReceipt({ id, merchant: id, ...file, ...fields })],
    }));
  }
  return services;
}

describe.each(SCENARIOS)('$name', ({ initialFields, expectedFields, runOperation }) => {
  const scenario = { openServices: () => openServicesWithReceipts(initialFields), runOperation };

  it.each(FAULT_MODES)('loses nothing confirmed after a %s at any write', async (mode) => {
    for (const { services, outcome } of await runWithEachFault(mode, scenario)) {
      const validStates =
        outcome.status === 'fulfilled' ? [expectedFields] : [expectedFields, initialFields];
      const validReceipts = services.database.receipts
        .getRecords()
        .filter((receipt) => validStates.some((fields) => isMatch(receipt, fields)));

      expect(validReceipts).toHaveLength(2);
    }
  });

  it.each(FAULT_MODES)(
    'leaves no receipt without its file after a %s at any write',
    async (mode) => {
      for (const { services } of await runWithEachFault(mode, scenario)) {
        expect(await listMissingFileHashes(services)).toEqual([]);
      }
    },
  );
});
