import { useRef, useState } from 'react';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';

import { useToast } from '../overlays/useToast';

interface AsyncActionOptions {
  /** Replaces "Couldn’t save". A full disk always has its own message. */
  errorMessage?: string;
}

/**
 * Returns a function that starts `action`, and whether it is pending. Calls are ignored while it
 * is pending. A rejection shows an error toast.
 */
export function useAsyncAction<TArguments extends unknown[]>(
  action: (...actionArguments: TArguments) => Promise<unknown>,
  { errorMessage }: AsyncActionOptions = {},
): [startAction: (...actionArguments: TArguments) => void, isPending: boolean] {
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false);

  function updatePending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function reportError(error: unknown): void {
    if (isDiskFullError(error)) showError(translate('common.errors.diskFull'));
    else showError(errorMessage ?? translate('common.errors.saveFailed'));
  }

  async function runAction(actionArguments: TArguments): Promise<void> {
    if (isPendingRef.current) return;
    updatePending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      reportError(error);
    }
    updatePending(false);
  }

  return [(...actionArguments) => void runAction(actionArguments), isPending];
}
