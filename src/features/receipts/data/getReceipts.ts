import uniq from 'lodash/uniq';

import type { Receipt } from '@/core/records/receipt';
import type { Database } from '@/infrastructure/storage/openDatabase';

/** Returns the stored receipts with `receiptIds`, deleted ones included. Skips unknown ids. */
export function getReceipts(database: Database, receiptIds: readonly string[]): Receipt[] {
  return uniq(receiptIds).flatMap((id) => database.receipts.getRecord(id) ?? []);
}
