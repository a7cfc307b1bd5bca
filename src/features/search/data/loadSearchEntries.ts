import chunk from 'lodash/chunk';

import { createTimeSlicer } from '@/core/createTimeSlicer';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { getActiveFolder } from '@/features/folders/data/getActiveFolder';
import { sortReceiptsByDate } from '@/features/receipts/domain/receiptLists';
import type { Database } from '@/infrastructure/storage/openDatabase';

import { createSearchEntry, type SearchEntry } from '../domain/searchEntry';

const BATCH_SIZE = 100;

/** Records are immutable, so each version of a receipt is normalized only once. */
const entriesByReceipt = new WeakMap<Receipt, SearchEntry>();

function getSearchEntry(database: Database, receipt: Receipt): SearchEntry {
  const ocrText = database.receiptTexts.getRecord(receipt.id)?.ocrText ?? '';
  const folderName = getActiveFolder(database, receipt.folderId)?.name ?? '';
  const cachedEntry = entriesByReceipt.get(receipt);
  if (cachedEntry?.ocrText === ocrText && cachedEntry.folderName === folderName) return cachedEntry;

  const entry = createSearchEntry(receipt, ocrText, folderName);
  entriesByReceipt.set(receipt, entry);
  return entry;
}

/** Resolves with the latest date first, so that no query has to sort its results. */
export async function loadSearchEntries(database: Database): Promise<SearchEntry[]> {
  await database.loadReceiptTexts();
  const receipts = sortReceiptsByDate(database.receipts.getRecords().filter(isActiveRecord));

  const timeSlicer = createTimeSlicer();
  const entries: SearchEntry[] = [];
  for (const batch of chunk(receipts, BATCH_SIZE)) {
    entries.push(...batch.map((receipt) => getSearchEntry(database, receipt)));
    await timeSlicer.yieldWhenDue();
  }
  return entries;
}
