import type { ReactElement } from 'react';

import { removePickedFiles } from '@/features/receipts/data/files/pickedFiles';
import { useServices } from '@/infrastructure/services/useServices';

import { ImportFailureSheet } from './ImportFailureSheet';
import { EMPTY_IMPORT_RESULT, listRetryableFiles } from '../../data/importResult';
import { IDLE_PHASE, useCapturePhase, useSetCapturePhase } from '../useCapturePhase';
import { useDiscardScanSheet } from '../useDiscardScanSheet';
import { useReceiptImport } from '../useReceiptImport';

/** Reports the scanned or picked files that were not added. */
export function CaptureFailureSheet(): ReactElement {
  const { fileSystem } = useServices();
  const { addReceipts } = useReceiptImport();
  const { discardSheet, confirmDiscard } = useDiscardScanSheet();
  const phase = useCapturePhase();
  const setPhase = useSetCapturePhase();
  const { result, request } =
    phase.kind === 'failed' ? phase : { result: EMPTY_IMPORT_RESULT, request: null };

  function retryImport(): void {
    if (request) void addReceipts(listRetryableFiles(result), request);
  }

  function chooseAnotherFile(): void {
    setPhase({ kind: 'choosingSource', preselectedFolderId: request?.preselectedFolderId });
  }

  function discardFiles(): void {
    setPhase(IDLE_PHASE);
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
