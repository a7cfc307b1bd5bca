import { createBackgroundTask } from '@/core/createBackgroundTask';
import type { FileFailure } from '@/features/receipts/data/files/fileFailure';
import type { AppServices } from '@/infrastructure/services/appServices';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';

import { importFiles } from './importFiles';
import { type ImportResult, listRetryableFiles, mergeImportResults } from './importResult';

interface IncomingFileListeners {
  /** Receives only results with at least one receipt or failure. */
  onResult: (result: ImportResult) => void;
  /** Receives errors of the queue itself. */
  onError: (error: unknown) => void;
}

export interface IncomingFileImport {
  /** Imports the files that stayed in the queue after a failed write. */
  retryImport: () => void;
  stopImport: () => void;
}

/**
 * A file leaves the queue only after its receipt is saved, and that receipt has the file's id, so
 * an interruption at any step neither loses the file nor adds it twice.
 */
async function drainIncomingFiles(
  services: AppServices,
  reportResult: (result: ImportResult) => void,
): Promise<void> {
  const files = await services.incomingFileSource.listIncomingFiles();
  const results: ImportResult[] = [];
  for (const source of new Set(files.map((file) => file.source))) {
    const sourceFiles = files.filter((file) => file.source === source);
    results.push(await importFiles(services, sourceFiles, { source }));
  }
  const result = mergeImportResults(results);
  reportResult(result);

  const retainedFiles = new Set(listRetryableFiles(result));
  for (const file of files) {
    if (!retainedFiles.has(file)) await services.incomingFileSource.removeIncomingFile(file);
  }
}

/** The file never reached the queue, so it has no URI. */
function createUnreadableFailure(name: string): FileFailure {
  return { kind: 'failed', file: { name, uri: '' }, reason: 'unreadable' };
}

/** Imports queued files now, on each arrival and on foreground. */
export function startIncomingFileImport(
  services: AppServices,
  { onResult, onError }: IncomingFileListeners,
): IncomingFileImport {
  // Reported with the next run's result, so that one arrival gives one message.
  const arrivalFailures: FileFailure[] = [];

  function reportResult({ receipts, failures }: ImportResult): void {
    const allFailures = [...arrivalFailures.splice(0), ...failures];
    if (receipts.length + allFailures.length > 0) onResult({ receipts, failures: allFailures });
  }

  const task = createBackgroundTask(() => drainIncomingFiles(services, reportResult), onError);

  const stopImport = task.startTask([
    services.incomingFileSource.subscribeToArrivals((unreadableFileNames) => {
      arrivalFailures.push(...unreadableFileNames.map(createUnreadableFailure));
      task.requestRun();
    }),
    subscribeToForeground(services.appLifecycle, task.requestRun),
  ]);
  return { retryImport: task.requestRun, stopImport };
}
