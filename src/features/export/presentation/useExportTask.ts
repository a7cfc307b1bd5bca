import { useState } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { type TaskState, useCancellableTask } from '@/components/tasks/useCancellableTask';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { createExport, type ExportedFile } from '../data/createExport';
import type { ExportProgress } from '../data/exportProgress';
import type { ExportOptions } from '../domain/exportOptions';

export interface ExportTask {
  taskState: TaskState<ExportProgress>;
  /** A finished export that waits for the user to share it. */
  pendingFile: ExportedFile | null;
  startExport: () => void;
  cancelExport: () => void;
  shareFile: (file: ExportedFile) => void;
  dismissFile: () => void;
}

export function useExportTask(options: ExportOptions): ExportTask {
  const services = useServices();
  const localizer = useLocalizer();
  const { showError } = useToast();
  const { runProAction } = useProGate();
  const { taskState, startTask, cancelTask } = useCancellableTask<ExportProgress>();
  const [pendingFile, setPendingFile] = useState<ExportedFile | null>(null);

  function shareFile(file: ExportedFile): void {
    setPendingFile(null);
    services.shareSheet.shareFile(file.uri, file.mimeType).catch(() => {
      showError(localizer.translate('dataExport.failure.share'));
      setPendingFile(file);
    });
  }

  function startExport(): void {
    startTask(
      (control) => createExport(services, { options, localizer }, control),
      (file, { hasEnteredBackground }) => {
        const hasOmissions = file.isIncomplete || file.fileProblems.size > 0;
        if (hasEnteredBackground || hasOmissions) setPendingFile(file);
        else shareFile(file);
      },
    );
  }

  return {
    taskState,
    pendingFile,
    startExport: () => runProAction(startExport),
    cancelExport: cancelTask,
    shareFile,
    dismissFile: () => setPendingFile(null),
  };
}
