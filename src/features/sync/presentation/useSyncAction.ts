import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { formatFailureWithAdvice } from './failureMessages';
import { useSyncSelector } from './useSyncSelector';
import type { SyncActionResult } from '../domain/syncState';

/** Like `useAsyncAction`, for an action of the sync store. A failure shows its cause in a toast. */
export function useSyncAction(
  action: () => Promise<SyncActionResult>,
  onSuccess?: () => void,
): [startAction: () => void, isPending: boolean] {
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const mode = useSyncSelector((state) => state.mode);

  return useAsyncAction(async () => {
    const result = await action();
    if (result.kind === 'succeeded') onSuccess?.();
    else showError(formatFailureWithAdvice(translate, result.cause, mode));
  });
}
