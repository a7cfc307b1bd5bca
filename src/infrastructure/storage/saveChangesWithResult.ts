import type { Database, DatabaseChanges } from './openDatabase';

export interface PlannedWrite<TResult> {
  result: TResult;
  /** Omitted if the operation is refused. */
  changes?: DatabaseChanges;
}

/** `saveChanges` for an operation whose result depends on the records at the time of the write. */
export function saveChangesWithResult<TResult>(
  database: Database,
  planWrite: () => PlannedWrite<TResult>,
): Promise<TResult> {
  let plannedWrite: PlannedWrite<TResult>;
  return database
    .saveChanges(() => {
      plannedWrite = planWrite();
      return plannedWrite.changes ?? {};
    })
    .then(() => plannedWrite.result);
}
