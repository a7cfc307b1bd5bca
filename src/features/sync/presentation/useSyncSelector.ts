import { type ExtractState, useStore } from 'zustand';

import { useSyncStore } from './useSyncStore';
import type { SyncStore } from '../data/createSyncStore';

export function useSyncSelector<TValue>(
  selectValue: (state: ExtractState<SyncStore>) => TValue,
): TValue {
  return useStore(useSyncStore(), selectValue);
}
