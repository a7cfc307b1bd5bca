import { createReceipt, createTrip } from '@test/factories/records';
import { corruptReceiptPartition } from '@test/faults/corruptStorage';
import { createBackupBytes, restoreBackupBytes } from '@test/support/backup/backupBytes';
import { openPopulatedDevice } from '@test/support/backup/openPopulatedDevice';
import { readDeviceData } from '@test/support/backup/readDeviceData';
import {
  openFreshInstall,
  openTestServices,
  type TestServices,
} from '@test/support/openTestServices';

import type { RestorePlan } from './planRestore';

/** Starts to restore a backup of `source` on `target`, and resolves with the declined plan. */
async function declineRestore(
  source: TestServices,
  target: TestServices,
): Promise<RestorePlan | undefined> {
  const confirmPlan = jest.fn(async (_plan: RestorePlan) => false);
  await restoreBackupBytes(target, await createBackupBytes(source), confirmPlan);
  return confirmPlan.mock.lastCall?.[0];
}

it('counts the added records by kind', async () => {
  const plan = await declineRestore(await openPopulatedDevice(), await openFreshInstall());

  expect(plan?.mergeCounts).toMatchObject({
    receipts: 1,
    trashedReceipts: 1,
    trips: 1,
    folders: 1,
    recurringEntries: 1,
    taxSettings: 4,
  });
});

it('counts updated and undeleted records apart from added ones', async () => {
  const receipt = createReceipt();
  const trip = createTrip();
  const source = await openTestServices({ receipts: [receipt], trips: [trip] });
  const target = await openTestServices({
    receipts: [{ ...receipt, updatedAt: 1000 }],
    trips: [{ ...trip, deletedAt: 1000 }],
  });

  const plan = await declineRestore(source, target);

  expect(plan?.mergeCounts).toMatchObject({
    receipts: 0,
    trips: 0,
    updatedRecords: 1,
    undeletedRecords: 1,
  });
});

it('counts the records whose partition is unreadable', async () => {
  const receipt = createReceipt();
  const source = await openTestServices({ receipts: [receipt] });
  const target = await corruptReceiptPartition(await openTestServices(), receipt.id);

  expect(await declineRestore(source, target)).toMatchObject({
    blockedRecordCount: 1,
    mergeCounts: { receipts: 0 },
  });
});

it('changes nothing before the confirmation', async () => {
  const target = await openTestServices();
  const initialData = await readDeviceData(target);

  await declineRestore(await openPopulatedDevice(), target);

  expect(await readDeviceData(target)).toEqual(initialData);
});
