import { SYNC_COLLECTIONS } from '@/core/records/syncDocument';

import { countPendingRecords } from './syncBacklog';
import type { SyncRun } from './syncRun';

/**
 * Returns a function that is true if a synced table changed since its last call and an upload is
 * pending. While no table changes, a call takes constant time.
 */
export function createPendingChangeDetector({ services, metadata }: SyncRun): () => boolean {
  const { database } = services;
  let previousStates: unknown[] = [];

  return () => {
    const states = SYNC_COLLECTIONS.map((collection) => database[collection].store.getState());
    const hasChanged = states.some((state, index) => state !== previousStates[index]);
    previousStates = states;
    return hasChanged && countPendingRecords(database, metadata) > 0;
  };
}
