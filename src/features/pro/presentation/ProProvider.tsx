import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/infrastructure/services/useServices';

import { useOwnershipToast } from './useOwnershipToast';
import { ProStoreContext } from './useProStore';
import { createProStore } from '../data/createProStore';

export function ProProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createProStore(services));
  useEffect(() => store.getState().startOwnershipChecks(), [store]);
  useOwnershipToast();

  return <ProStoreContext value={store}>{children}</ProStoreContext>;
}
