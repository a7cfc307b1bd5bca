import type { ReactElement } from 'react';

import { removePickedFiles } from '@/features/receipts/data/pickedFiles';
import { useServices } from '@/infrastructure/services/useServices';

import { ImportFailureSheet } from './ImportFailureSheet';
import { IDLE_STEP, useCaptureStep, useSetCaptureStep } from './useCaptureStep';
import { useDiscardScanSheet } from './useDiscardScanSheet';
import { useReceiptImport } from './useReceiptImport';
import { EMPTY_IMPORT_RESULT, listRetryableFiles } from '../data/importResult';

/** Reports the scanned or picked files that were not added. */
export function CaptureFailureSheet(): ReactElement {
  const { fileSystem } = useServices();
  const { addReceipts } = useReceiptImport();
  const { discardSheet, confirmDiscard } = useDiscardScanSheet();
  const step = useCaptureStep();
  const setStep = useSetCaptureStep();
  const { result, request } =
    step.kind === 'failed' ? step : { result: EMPTY_IMPORT_RESULT, request: null };

  function retryImport(): void {
    if (request) void addReceipts(listRetryableFiles(result), request);
  }

  function chooseAnotherFile(): void {
    setStep({ kind: 'choosingSource', preselectedFolderId: request?.preselectedFolderId });
  }

  function discardFiles(): void {
    setStep(IDLE_STEP);
    void removePickedFiles(fileSystem, listRetryableFiles(result));
  }

  function closeSheet(): void {
    const hasUnsavedScan = request?.source === 'camera' && listRetryableFiles(result).length > 0;
    if (hasUnsavedScan) confirmDiscard(discardFiles);
    else discardFiles();
  }

  return (
    <>
      <ImportFailureSheet
        result={result}
        onRetry={retryImport}
        onChooseFile={chooseAnotherFile}
        onClose={closeSheet}
      />
      {discardSheet}
    </>
  );
}
