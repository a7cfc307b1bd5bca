import { useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { type TaskState, useCancellableTask } from '@/components/tasks/useCancellableTask';
import { useServices } from '@/infrastructure/services/useServices';

import { createBackup, type CreatedBackup } from '../data/creation/createBackup';
import { shareBackup } from '../data/creation/shareBackup';
import { hasOmissions } from '../domain/backupOmissions';

interface BackupCreation {
  taskState: TaskState<number>;
  /** A finished backup that is shared only on request. */
  pendingBackup: CreatedBackup | null;
  isSharing: boolean;
  startBackup: () => void;
  cancelBackup: () => void;
  sharePendingBackup: () => void;
  discardPendingBackup: () => void;
}

export function useBackupCreation(): BackupCreation {
  const services = useServices();
  const { taskState, startTask, cancelTask } = useCancellableTask<number>();
  const [pendingBackup, setPendingBackup] = useState<CreatedBackup | null>(null);

  const [startSharing, isSharing] = useAsyncAction(async (backup: CreatedBackup | null) => {
    setPendingBackup(null);
    if (backup) await shareBackup(services, backup);
  });

  const [discardPendingBackup] = useAsyncAction(async () => {
    setPendingBackup(null);
    if (pendingBackup) await services.fileSystem.removeFile(pendingBackup.uri);
  });

  function startBackup(): void {
    startTask(
      (control) => createBackup(services, control),
      (backup, { hasEnteredBackground }) => {
        // After time in the background, the share sheet could open above the app lock.
        if (hasEnteredBackground || hasOmissions(backup)) setPendingBackup(backup);
        else startSharing(backup);
      },
    );
  }

  return {
    taskState,
    pendingBackup,
    isSharing,
    startBackup,
    cancelBackup: cancelTask,
    sharePendingBackup: () => startSharing(pendingBackup),
    discardPendingBackup,
  };
}
