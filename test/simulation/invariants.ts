import pick from 'lodash/pick';
import assert from 'node:assert/strict';

import { countPendingRecords, listReportedRecords } from '@/features/sync/data/syncBacklog';

import type { SimulationResult } from './runSchedule';
import type { Schedule } from './schedules';
import { listReceipts } from '../support/sync/deviceReceipts';

/** The fields that the user operations set and no automatic change modifies, except a purge. */
const USER_FIELD_NAMES = ['deletedAt', 'note', 'fileHash', 'name', 'purpose', 'value'];

function assertDevicesConverged({ devices, newDevice }: SimulationResult): void {
  for (const { listDocuments, services, engine } of devices) {
    expect(listDocuments()).toEqual(newDevice.listDocuments());
    expect(countPendingRecords(services.database, engine.metadata)).toBe(0);
    expect(listReportedRecords(engine.metadata)).toEqual([]);
  }
}

function assertNoUserChangeLost({ newDevice, history }: SimulationResult): void {
  const finalRecords = newDevice.listDocuments().map(({ record }) => record);
  for (const { record } of history.userChanges) {
    const finalRecord = finalRecords.find(({ id }) => id === record.id);
    assert(finalRecord, `Record ${record.id} is lost`);
    assert(finalRecord.updatedAt >= record.updatedAt, `An older version of ${record.id} is final`);
  }

  for (const record of finalRecords) {
    const origin = history.findOrigin(record);
    assert(origin && !origin.isSuperseded, `A change to ${record.id} was reverted`);
    const fieldNames = 'isPurged' in record && record.isPurged ? ['deletedAt'] : USER_FIELD_NAMES;
    expect(pick(record, fieldNames)).toEqual(pick(origin.record, fieldNames));
  }
}

function assertNoOrphanedReceipt({ newDevice }: SimulationResult): void {
  for (const { id, deletedAt, folderId } of listReceipts(newDevice)) {
    if (deletedAt !== null || folderId === null) continue;
    const folder = newDevice.services.database.folders.getRecord(folderId);
    assert(folder?.deletedAt === null, `Receipt ${id} is in a missing or deleted folder`);
  }
}

async function assertNoFileLost(
  { devices, newDevice, nas }: SimulationResult,
  { targetKind }: Schedule,
): Promise<void> {
  if (targetKind === 'cloud') return;

  const deviceStores = [...devices, newDevice].map(({ services }) => services.mediaStore);
  for (const fileHash of listReceipts(newDevice).flatMap((receipt) => receipt.fileHash ?? [])) {
    const results = await Promise.all(
      [nas.mediaStore, ...deviceStores].map((store) => store.has(fileHash)),
    );
    // With cloud sync, a receipt that is revived after its purge may return without its file.
    if (targetKind === 'cloudThenNas' && !results.includes(true)) continue;
    assert(!results.includes(false), `File ${fileHash} is missing; NAS and devices: ${results}`);
  }
}

export async function assertInvariants(
  result: SimulationResult,
  schedule: Schedule,
): Promise<void> {
  assertDevicesConverged(result);
  assertNoUserChangeLost(result);
  assertNoOrphanedReceipt(result);
  await assertNoFileLost(result, schedule);
}
