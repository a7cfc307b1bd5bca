import { Mutex } from 'async-mutex';
import once from 'lodash/once';

import type { DeviceSettings } from '@/core/records/deviceSettings';
import type { Folder } from '@/core/records/folder';
import type { FxRate } from '@/core/records/fxRate';
import type { Receipt } from '@/core/records/receipt';
import type { ReceiptText } from '@/core/records/receiptText';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import type { TaxSetting } from '@/core/records/taxSetting';
import type { Trip } from '@/core/records/trip';

import { createTable, type ReadonlyTable, type Table } from './createTable';
import { migrateStorage, MIGRATIONS } from './migrateStorage';
import { UnreadablePartitionError } from './storageErrors';
import type { KeyValueStorage } from '../services/storageServices';

interface TableRecords {
  receiptTexts: ReceiptText;
  folders: Folder;
  taxSettings: TaxSetting;
  recurringEntries: RecurringEntry;
  receipts: Receipt;
  trips: Trip;
  fxRates: FxRate;
  deviceSettings: DeviceSettings;
}

type TableName = keyof TableRecords;
type Tables = { [TName in TableName]: Table<TableRecords[TName]> };
type ReadonlyTables = { [TName in TableName]: ReadonlyTable<TableRecords[TName]> };

/** The records to insert or replace, by table. */
export type DatabaseChanges = { [TName in TableName]?: readonly TableRecords[TName][] };

export interface Database extends ReadonlyTables {
  /** Starts loading `receiptTexts` on the first call, and resolves when it is loaded. */
  loadReceiptTexts(): Promise<void>;
  /**
   * Calls `createChanges` when no other write is running, so the records that it reads are
   * current, then stores its result. Rejects if it throws or a write fails.
   */
  saveChanges(createChanges: () => DatabaseChanges): Promise<void>;
}

/** In write order: a record is stored only after the records that it refers to. */
export const TABLE_NAMES: readonly TableName[] = [
  'receiptTexts',
  'folders',
  'taxSettings',
  'recurringEntries',
  'receipts',
  'trips',
  'fxRates',
  'deviceSettings',
];

function createTables(storage: KeyValueStorage): Tables {
  return {
    receiptTexts: createTable(storage, {
      name: 'receiptTexts',
      idPrefixLength: 2,
      maxInlineByteCount: 4096,
    }),
    folders: createTable(storage, { name: 'folders', idPrefixLength: 0 }),
    taxSettings: createTable(storage, { name: 'taxSettings', idPrefixLength: 0 }),
    recurringEntries: createTable(storage, { name: 'recurringEntries', idPrefixLength: 1 }),
    receipts: createTable(storage, { name: 'receipts', idPrefixLength: 2 }),
    trips: createTable(storage, { name: 'trips', idPrefixLength: 2 }),
    fxRates: createTable(storage, { name: 'fxRates', idPrefixLength: 'YYYY-MM'.length }),
    deviceSettings: createTable(storage, { name: 'deviceSettings', idPrefixLength: 0 }),
  };
}

function putChangedRecords<TName extends TableName>(
  tables: Tables,
  changes: DatabaseChanges,
  tableName: TName,
): Promise<void> {
  return tables[tableName].putRecords(changes[tableName] ?? []);
}

/** Defaults in place of unreadable settings would disable the lock and repeat onboarding. */
function assertSettingsReadable({ deviceSettings, taxSettings }: Tables): void {
  for (const table of [deviceSettings, taxSettings]) {
    const [partitionKey] = table.store.getState().unreadablePartitionKeys;
    if (partitionKey !== undefined) throw new UnreadablePartitionError(partitionKey);
  }
}

/** Migrates the stored data and loads every table except `receiptTexts`. */
export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  await migrateStorage(storage, MIGRATIONS);

  const allKeys = await storage.getAllKeys();
  const tables = createTables(storage);
  const { receiptTexts, ...launchTables } = tables;
  await Promise.all(Object.values(launchTables).map((table) => table.loadRecords(allKeys)));
  assertSettingsReadable(tables);

  const loadReceiptTexts = once(() => receiptTexts.loadRecordsIncrementally(allKeys));
  const writeMutex = new Mutex();

  function saveChanges(createChanges: () => DatabaseChanges): Promise<void> {
    return writeMutex.runExclusive(async () => {
      await loadReceiptTexts();
      const changes = createChanges();
      for (const tableName of TABLE_NAMES) await putChangedRecords(tables, changes, tableName);
    });
  }

  return { ...tables, loadReceiptTexts, saveChanges };
}
