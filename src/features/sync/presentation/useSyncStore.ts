import { createRequiredContext } from '@/infrastructure/createRequiredContext';

import type { SyncStore } from '../data/createSyncStore';

export const [SyncStoreContext, useSyncStore] =
  createRequiredContext<SyncStore>('SyncStoreContext');
