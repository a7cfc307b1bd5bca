import { millisecondsInDay } from 'date-fns/constants';
import sortBy from 'lodash/sortBy';

import { deleteReceipts } from '@/features/receipts/data/deleteReceipts';
import { getReceiptText } from '@/features/receipts/data/receiptTexts';
import { createReceipt, createReceiptText } from '@test/factories/records';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { interceptRequests } from '@test/fakes/interceptRequests';
import { interceptWrites } from '@test/faults/interceptWrites';
import { addReceiptWithFile, editNote, listReceipts } from '@test/support/sync/deviceReceipts';
import {
  createEmptyTarget,
  type EngineDevice,
  openEngineDevice,
  syncInOrder,
} from '@test/support/sync/openEngineDevice';

const SCENARIOS = [
  { name: 'a cloud sync', targetKind: 'cloud', isSwitchingToNas: false, fileCount: 1 },
  { name: 'a NAS sync', targetKind: 'nas', isSwitchingToNas: false, fileCount: 2 },
  { name: 'a switch from cloud to NAS', targetKind: 'cloud', isSwitchingToNas: true, fileCount: 2 },
] as const;
type Scenario = (typeof SCENARIOS)[number];

const EXPECTED_RECEIPTS = [
  { note: 'Added on the phone', ocrText: 'Added on the phone', isPurged: false },
  { note: 'Added on the tablet', ocrText: 'Added on the tablet', isPurged: false },
  { note: 'Later edit', ocrText: '', isPurged: false },
  { note: null, ocrText: '', isPurged: true },
];

async function addRecognizedReceipt(device: EngineDevice, text: string): Promise<void> {
  const { id } = await addReceiptWithFile(device, text);
  await device.services.database.saveChanges(() => ({
    receiptTexts: [createReceiptText({ id, ocrText: text })],
  }));
  await editNote(device, id, text);
}

function summarizeReceipts(device: EngineDevice): object[] {
  const summaries = listReceipts(device).map(({ id, note, isPurged }) => ({
    note,
    ocrText: getReceiptText(device.services.database, id).ocrText,
    isPurged,
  }));
  return sortBy(summaries, 'note');
}

/** The phone's next run has to download, resolve a conflict, upload, transfer files and purge. */
async function openDevices(
  scenario: Scenario,
  onBeforeWrite: () => void,
): Promise<[EngineDevice, EngineDevice]> {
  const editedReceipt = createReceipt({ merchant: 'Kiosk' });
  const deletedReceipt = createReceipt();
  const connection = createEmptyTarget(scenario.targetKind);
  const seedData = { receipts: [editedReceipt, deletedReceipt] };
  const phone = await openEngineDevice(
    connection,
    seedData,
    interceptWrites(createFakeServices(), onBeforeWrite),
  );
  const tablet = await openEngineDevice(connection);
  await deleteReceipts(phone.services, [deletedReceipt.id]);
  await syncInOrder(phone, tablet);

  await editNote(tablet, editedReceipt.id, 'Earlier edit');
  await addRecognizedReceipt(tablet, 'Added on the tablet');
  await tablet.runSync();
  phone.services.clock.advanceTime(30 * millisecondsInDay);
  await editNote(phone, editedReceipt.id, 'Later edit');
  await addRecognizedReceipt(phone, 'Added on the phone');

  if (scenario.isSwitchingToNas) {
    phone.connection = createEmptyTarget('nas');
    tablet.connection = phone.connection;
  }
  return [phone, tablet];
}

/**
 * Runs the phone's sync with a fault at each step for which `isFaulty` holds. A step is a device
 * write, a request or a response. Resolves with null if the run ended before the first fault.
 */
async function interruptSync(
  scenario: Scenario,
  isFaulty: (stepIndex: number) => boolean,
): Promise<[EngineDevice, EngineDevice] | null> {
  let stepCount: number | null = null;
  function countStep(): void {
    if (stepCount !== null && isFaulty(stepCount++)) throw new Error('Injected fault');
  }

  const [phone, tablet] = await openDevices(scenario, countStep);
  const faultyConnection = interceptRequests(phone.connection, async (sendRequest) => {
    countStep();
    const response = await sendRequest();
    countStep();
    return response;
  });
  stepCount = 0;
  const [{ status }] = await Promise.allSettled([phone.engine.runSync(faultyConnection)]);
  stepCount = null;
  return status === 'rejected' ? [phone, tablet] : null;
}

async function expectRecovery(
  [phone, tablet]: [EngineDevice, EngineDevice],
  { fileCount }: Scenario,
): Promise<void> {
  await phone.runSync();
  // A new data set restarts the retention of the deleted receipt.
  phone.services.clock.advanceTime(30 * millisecondsInDay);
  await syncInOrder(phone, tablet);
  phone.engine.clearFailedTransfers();
  await syncInOrder(phone, tablet);

  for (const device of [phone, tablet]) {
    expect(summarizeReceipts(device)).toEqual(EXPECTED_RECEIPTS);
    expect(await device.services.mediaStore.listHashes()).toHaveLength(fileCount);
  }
}

describe.each(SCENARIOS)('$name', (scenario) => {
  it.each([
    { fault: 'a failure', isKill: false },
    { fault: 'a kill', isKill: true },
  ])('loses nothing to $fault at any write, request or response', async ({ isKill }) => {
    expect.hasAssertions();

    for (let faultIndex = 0; ; faultIndex += 1) {
      const devices = await interruptSync(scenario, (stepIndex) =>
        isKill ? stepIndex >= faultIndex : stepIndex === faultIndex,
      );
      if (devices === null) return;

      if (isKill) await devices[0].relaunchApp();
      await expectRecovery(devices, scenario);
    }
  });
});
