export interface BackgroundTask {
  /** Runs never overlap: all requests during a run result in one further run. */
  requestRun(): void;
  /**
   * Requests the first run. Returns the function that aborts the task's signal, prevents further
   * runs and calls each of `unsubscribeFunctions`.
   */
  startTask(unsubscribeFunctions: readonly (() => void)[]): () => void;
}

export function createBackgroundTask(
  runTask: (signal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): BackgroundTask {
  const abortController = new AbortController();
  let isRunning = false;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !abortController.signal.aborted) {
      isRunRequested = false;
      await runTask(abortController.signal).catch(onError);
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRunRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  return {
    requestRun,

    startTask(unsubscribeFunctions) {
      requestRun();
      return () => {
        abortController.abort();
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      };
    },
  };
}
