import type { ReadonlyTable } from './createTable';
import type { Crypto } from '../services/deviceServices';

const MAX_ATTEMPT_COUNT = 20;

/** Avoids the unreadable partitions of `table`, where the record could not be saved. */
export function createRecordId<TRecord>(table: ReadonlyTable<TRecord>, crypto: Crypto): string {
  for (let attemptCount = 1; ; attemptCount++) {
    const id = crypto.createUuid();
    if (table.isRecordReadable(id) || attemptCount === MAX_ATTEMPT_COUNT) return id;
  }
}
