import { useToast } from '@/components/overlays/useToast';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';

import { useCaptureNavigation } from './useCaptureNavigation';
import {
  type CaptureRequest,
  IDLE_PHASE,
  type JoinFailure,
  useSetCapturePhase,
} from './useCapturePhase';
import { importFiles } from '../data/importFiles';
import type { ImportResult } from '../data/importResult';
import { joinScannedPages } from '../data/joinScannedPages';

interface ReceiptImport {
  /** Adds one receipt per file, and opens the screen or sheet that shows the result. */
  addReceipts(files: PickedFile[], request: CaptureRequest): Promise<void>;
  /** Adds a single page at once. For several pages, asks whether they are one receipt. */
  addScan(pages: PickedFile[], preselectedFolderId?: string): Promise<void>;
  addJoinedPages(pages: PickedFile[], request: CaptureRequest): Promise<void>;
}

function convertToJoinFailure(error: unknown): { kind: JoinFailure } {
  return { kind: isDiskFullError(error) ? 'diskFull' : 'failed' };
}

export function useReceiptImport(): ReceiptImport {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const { openCaptureScreen, openInbox } = useCaptureNavigation();
  const setPhase = useSetCapturePhase();

  function showResult(result: ImportResult, request: CaptureRequest): void {
    const { receipts, failures } = result;
    const [firstReceipt] = receipts;
    if (failures.length > 0) {
      if (firstReceipt) openInbox();
      setPhase({ kind: 'failed', result, request });
      return;
    }

    setPhase(IDLE_PHASE);
    if (firstReceipt && receipts.length === 1) {
      const { preselectedFolderId } = request;
      openCaptureScreen('Recognition', { receiptId: firstReceipt.id, preselectedFolderId });
    } else {
      openInbox();
      showSuccess(translate('capture.added', { count: receipts.length }));
    }
  }

  async function addReceipts(files: PickedFile[], request: CaptureRequest): Promise<void> {
    if (files.length === 0) return;

    function showProgress(processedFileCount: number): void {
      setPhase({ kind: 'importing', processedFileCount, fileCount: files.length });
    }

    showProgress(0);
    const options = { source: request.source, onProgress: showProgress };
    showResult(await importFiles(services, files, options), request);
  }

  async function addScan(pages: PickedFile[], preselectedFolderId?: string): Promise<void> {
    const request: CaptureRequest = { source: 'camera', preselectedFolderId };
    if (pages.length > 1) setPhase({ kind: 'groupingPages', pages, request });
    else await addReceipts(pages, request);
  }

  async function addJoinedPages(pages: PickedFile[], request: CaptureRequest): Promise<void> {
    setPhase({ kind: 'joiningPages' });
    const result = await joinScannedPages(services, pages).catch(convertToJoinFailure);
    if (result.kind === 'joined') await addReceipts([result.file], request);
    else setPhase({ kind: 'groupingPages', pages, request, failure: result.kind });
  }

  return { addReceipts, addScan, addJoinedPages };
}
