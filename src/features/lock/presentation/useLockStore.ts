import { createRequiredContext } from '@/infrastructure/createRequiredContext';

import type { LockStore } from '../data/createLockStore';

export const [LockStoreContext, useLockStore] =
  createRequiredContext<LockStore>('LockStoreContext');
