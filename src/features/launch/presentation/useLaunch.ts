import { useEffect, useState } from 'react';

import { type AppServices, openAppServices } from '@/infrastructure/services/appServices';
import type { Services } from '@/infrastructure/services/services';
import { NewerSchemaError } from '@/infrastructure/storage/storageErrors';

export type LaunchFailure = 'newerSchema' | 'unreadableData';

type LaunchState =
  | { kind: 'loading' }
  | { kind: 'failed'; failure: LaunchFailure }
  | { kind: 'ready'; appServices: AppServices };

async function launchApp(services: Services): Promise<LaunchState> {
  try {
    return { kind: 'ready', appServices: await openAppServices(services) };
  } catch (error) {
    const failure = error instanceof NewerSchemaError ? 'newerSchema' : 'unreadableData';
    return { kind: 'failed', failure };
  }
}

export function useLaunch(services: Services): [state: LaunchState, retryLaunch: () => void] {
  const [state, setState] = useState<LaunchState>({ kind: 'loading' });
  const isLoading = state.kind === 'loading';

  useEffect(() => {
    if (isLoading) void launchApp(services).then(setState);
  }, [isLoading, services]);

  return [state, () => setState({ kind: 'loading' })];
}
