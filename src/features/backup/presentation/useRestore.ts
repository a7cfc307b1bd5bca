import { useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { type TaskState, useCancellableTask } from '@/components/tasks/useCancellableTask';
import type { FractionControl } from '@/core/taskControl';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';

import type { RestorePlan } from '../data/restore/planRestore';
import { restoreBackup, type RestoreResult } from '../data/restore/restoreBackup';

type RestoreStage =
  | { kind: 'checking' }
  | { kind: 'confirming'; plan: RestorePlan; resolveConfirmation: (isConfirmed: boolean) => void }
  | { kind: 'merging' }
  | RestoreResult;

export interface Restore {
  /** Null before the first file is chosen. */
  stage: RestoreStage | null;
  taskState: TaskState<number>;
  isChoosingFile: boolean;
  chooseFile: () => void;
  confirmRestore: () => void;
  cancelRestore: () => void;
}

export function useRestore(): Restore {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const { taskState, startTask, cancelTask } = useCancellableTask<number>();
  const [stage, setStage] = useState<RestoreStage | null>(null);

  function requestConfirmation(plan: RestorePlan, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolveConfirmation) => {
      signal.addEventListener('abort', () => resolveConfirmation(false));
      setStage({ kind: 'confirming', plan, resolveConfirmation });
    });
  }

  async function runRestore(archive: PickedFile, control: FractionControl): Promise<RestoreResult> {
    setStage({ kind: 'checking' });
    const result = await restoreBackup(
      services,
      { archive, confirmPlan: (plan) => requestConfirmation(plan, control.signal) },
      control,
    );
    // Not in the task's onSuccess: a restore that ends onboarding has unmounted this screen.
    if (result.kind === 'restored') showSuccess(translate('backup.restore.restored'));
    return result;
  }

  const [chooseFile, isChoosingFile] = useAsyncAction(
    async () => {
      const archive = await services.filePicker.pickArchive();
      if (archive) startTask((control) => runRestore(archive, control), setStage);
    },
    { errorMessage: translate('backup.restore.pickerFailed') },
  );

  function confirmRestore(): void {
    if (stage?.kind !== 'confirming') return;
    setStage({ kind: 'merging' });
    stage.resolveConfirmation(true);
  }

  function cancelRestore(): void {
    setStage(null);
    cancelTask();
  }

  return { stage, taskState, isChoosingFile, chooseFile, confirmRestore, cancelRestore };
}
