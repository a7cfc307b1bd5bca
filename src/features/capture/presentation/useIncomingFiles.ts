import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLockStatus } from '@/components/overlays/useLockStatus';
import { useToast } from '@/components/overlays/useToast';
import type { Receipt } from '@/core/records/receipt';
import { useOpenReceipt } from '@/features/receipts/presentation/useOpenReceipt';
import { useIsOnboarded } from '@/features/settings/presentation/useIsOnboarded';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { useCaptureNavigation } from './useCaptureNavigation';
import { appendRetryResult, EMPTY_IMPORT_RESULT, type ImportResult } from '../data/importResult';
import { type IncomingFileImport, startIncomingFileImport } from '../data/startIncomingFileImport';

interface IncomingFiles {
  /** Empty, unless an import had failures that the user has not dismissed. */
  failedResult: ImportResult;
  retryImport(): void;
  dismissFailures(): void;
}

function useAddedToast(): (receipts: readonly Receipt[]) => void {
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const { openInbox } = useCaptureNavigation();
  const openReceipt = useOpenReceipt();
  const isOnboarded = useIsOnboarded();

  return (receipts) => {
    const singleReceipt = receipts.length === 1 ? receipts[0] : undefined;
    const reviewAction = {
      label: translate('capture.review'),
      onPress: singleReceipt ? () => openReceipt(singleReceipt) : openInbox,
    };
    const message = translate('capture.added', { count: receipts.length });
    showSuccess(message, isOnboarded ? reviewAction : undefined);
  };
}

/** Imports the files that other apps share, and reports them when the app is unlocked. */
export function useIncomingFiles(): IncomingFiles {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const { runWhenUnlocked } = useLockStatus();
  const showAddedToast = useAddedToast();
  const [failedResult, setFailedResult] = useState(EMPTY_IMPORT_RESULT);
  const importRef = useRef<IncomingFileImport>(null);

  const reportError = useEffectEvent(() => showError(translate('capture.errors.incomingFailed')));
  const reportResult = useEffectEvent((result: ImportResult) => {
    const mergedResult = appendRetryResult(failedResult, result);
    const hasFailures = mergedResult.failures.length > 0;
    setFailedResult(hasFailures ? mergedResult : EMPTY_IMPORT_RESULT);
    if (!hasFailures) showAddedToast(result.receipts);
  });

  useEffect(() => {
    // All results that arrive while the app is locked become one message.
    const unreportedResults: ImportResult[] = [];

    function queueResult(result: ImportResult): void {
      unreportedResults.push(result);
      if (unreportedResults.length > 1) return;
      runWhenUnlocked(() => reportResult(unreportedResults.splice(0).reduce(appendRetryResult)));
    }

    importRef.current = startIncomingFileImport(services, {
      onResult: queueResult,
      onError: () => reportError(),
    });
    return importRef.current.stopImport;
  }, [runWhenUnlocked, services]);

  function dismissFailures(): void {
    setFailedResult(EMPTY_IMPORT_RESULT);
  }

  function retryImport(): void {
    dismissFailures();
    importRef.current?.retryImport();
  }

  return { failedResult, retryImport, dismissFailures };
}
