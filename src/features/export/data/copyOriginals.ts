import { type FractionControl, runStepsWithProgress } from '@/core/taskControl';
import { findLocalOriginal } from '@/features/receipts/data/files/findLocalOriginal';
import type { AppServices } from '@/infrastructure/services/appServices';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';

import { createPathAllocator } from '../domain/createPathAllocator';
import type { ExportContent, ExportEntry, FileProblem } from '../domain/exportContent';

interface CopiedOriginals {
  /** Relative to the target directory. */
  filePaths: Map<ExportEntry, string>;
  fileProblems: Map<ExportEntry, FileProblem>;
}

/** Copies from disk to disk, so no original is loaded into memory. */
export async function copyOriginals(
  services: AppServices,
  { content, directoryUri }: { content: ExportContent; directoryUri: string },
  control: FractionControl,
): Promise<CopiedOriginals> {
  const { fileSystem } = services;
  const allocatePath = createPathAllocator(content.folders.values());
  const result: CopiedOriginals = { filePaths: new Map(), fileProblems: new Map() };

  await runStepsWithProgress(content.entries, control, async (entry) => {
    if (entry.receipt.fileHash === null) return;
    const original = await findLocalOriginal(services, entry.receipt);
    if (!original) {
      result.fileProblems.set(entry, 'missing');
      return;
    }

    const path = allocatePath(entry.receipt, original.fileType);
    const targetUri = directoryUri + encodeURI(path);
    try {
      await fileSystem.copyFile(original.uri, targetUri);
      result.filePaths.set(entry, path);
    } catch (error) {
      if (isDiskFullError(error)) throw error;
      await fileSystem.removeFile(targetUri);
      result.fileProblems.set(entry, 'unreadable');
    }
  });
  return result;
}
