import type { ReactElement } from 'react';

import { AddReceiptSheet } from './AddReceiptSheet';
import { CaptureFailureSheet } from './CaptureFailureSheet';
import { ImportFailureSheet } from './ImportFailureSheet';
import { ImportProgressSheet } from './ImportProgressSheet';
import { PageGroupingSheet } from './PageGroupingSheet';
import { useIncomingFiles } from '../useIncomingFiles';

/** The sheets that can appear above any screen while receipts are added. */
export function CaptureSheets(): ReactElement {
  const { failedResult, retryImport, dismissFailures } = useIncomingFiles();

  return (
    <>
      <AddReceiptSheet />
      <PageGroupingSheet />
      <ImportProgressSheet />
      <CaptureFailureSheet />
      <ImportFailureSheet result={failedResult} onRetry={retryImport} onClose={dismissFailures} />
    </>
  );
}
