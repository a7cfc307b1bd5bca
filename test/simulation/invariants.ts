import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import assert from 'node:assert/strict';

import { getLocalCalendarDate } from '@/core/calendarDate';
import { getOccurrenceId } from '@/features/recurring/domain/occurrences';
import { listOccurrenceDates } from '@/features/recurring/domain/schedule';
import { countPendingRecords, listReportedRecords } from '@/features/sync/data/engine/syncBacklog';

import type { SimulationResult } from './runSchedule';
import type { Schedule } from './schedules';
import { listGeneratedDates } from '../factories/recurringRent';
import { listReceipts } from '../support/sync/deviceReceipts';

/** The fields that the user operations set and no automatic change modifies, except a purge. */
const USER_FIELD_NAMES = [
  'deletedAt',
  'note',
  'fileHash',
  'name',
  'purpose',
  'value',
  'template',
  'endDate',
];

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
    const isPurged = 'isPurged' in record && record.isPurged;
    // An unedited occurrence is removed if its recurring entry was ended on another device.
    if (isPurged && origin.isInitialVersion) continue;
    const fieldNames = isPurged ? ['deletedAt'] : USER_FIELD_NAMES;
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

function assertNoMissingOccurrence({ devices }: SimulationResult): void {
  for (const { database, clock } of devices.map(({ services }) => services)) {
    const [entry] = database.recurringEntries.getRecords();
    assert(entry, 'The recurring entry is lost');
    const lastDate = entry.endDate ?? getLocalCalendarDate(clock.getTimestamp());
    for (const date of listOccurrenceDates(entry, lastDate)) {
      const occurrence = database.receipts.getRecord(getOccurrenceId(entry, date));
      assert(occurrence, `The occurrence on ${date} is missing`);
    }
  }
}

function assertNoDuplicateOccurrence({ newDevice }: SimulationResult): void {
  const dates = listGeneratedDates(newDevice.services);
  expect(dates).toEqual(uniq(dates));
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
  assertNoMissingOccurrence(result);
  assertNoDuplicateOccurrence(result);
  await assertNoFileLost(result, schedule);
}
