import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';

import type { TaskControl } from '@/core/taskControl';
import { useServices } from '@/infrastructure/services/useServices';

const PROGRESS_INTERVAL_MS = 100;

/** `progress` is null until the first report. */
export type TaskState<TProgress> =
  | { kind: 'idle' }
  | { kind: 'running'; progress: TProgress | null }
  | { kind: 'failed'; error: unknown };

interface TaskCompletion {
  /** If true, the app may have locked meanwhile, and a system sheet would open above the lock. */
  hasEnteredBackground: boolean;
}

interface CancellableTask<TProgress> {
  taskState: TaskState<TProgress>;
  /** Is ignored while a task runs. `onSuccess` is not called after a cancellation. */
  startTask: <TResult>(
    runTask: (control: TaskControl<TProgress>) => Promise<TResult>,
    onSuccess: (result: TResult, completion: TaskCompletion) => void,
  ) => void;
  /** Aborts a running task or dismisses a failure. The state is idle at once. */
  cancelTask: () => void;
}

/** Runs one long operation at a time, and aborts it when the component unmounts. */
export function useCancellableTask<TProgress>(): CancellableTask<TProgress> {
  const { appLifecycle } = useServices();
  const [taskState, setTaskState] = useState<TaskState<TProgress>>({ kind: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function endTask(finalState: TaskState<TProgress>): void {
    controllerRef.current = null;
    setTaskState(finalState);
  }

  return {
    taskState,

    startTask: (runTask, onSuccess) => {
      if (controllerRef.current) return;
      const controller = new AbortController();
      const { signal } = controller;
      controllerRef.current = controller;
      setTaskState({ kind: 'running', progress: null });

      const onProgress = throttle((progress: TProgress) => {
        if (controllerRef.current === controller) setTaskState({ kind: 'running', progress });
      }, PROGRESS_INTERVAL_MS);

      let hasEnteredBackground = false;
      const unsubscribe = appLifecycle.subscribeToState((state) => {
        if (state === 'background') hasEnteredBackground = true;
      });

      runTask({ signal, onProgress })
        .finally(unsubscribe)
        .then(
          (result) => {
            if (signal.aborted) return;
            endTask({ kind: 'idle' });
            onSuccess(result, { hasEnteredBackground });
          },
          (error: unknown) => {
            if (!signal.aborted) endTask({ kind: 'failed', error });
          },
        );
    },

    cancelTask: () => {
      controllerRef.current?.abort();
      endTask({ kind: 'idle' });
    },
  };
}
