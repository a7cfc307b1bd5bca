import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/infrastructure/services/useServices';

import { SyncStoreContext } from './useSyncStore';
import { createSyncStore } from '../data/createSyncStore';

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createSyncStore(services));

  useEffect(() => {
    const { startSync, stopSync } = store.getState();
    startSync();
    return stopSync;
  }, [store]);

  return <SyncStoreContext value={store}>{children}</SyncStoreContext>;
}
