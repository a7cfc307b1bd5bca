import { createTimeSlicer } from './createTimeSlicer';

/** The last parameter of an operation that reports progress and can be cancelled. */
export interface TaskControl<TProgress> {
  signal: AbortSignal;
  onProgress: (progress: TProgress) => void;
}

/** Its progress is the completed fraction, from 0 to 1. */
export type FractionControl = TaskControl<number>;

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal.aborted is true; the task was cancelled');
}

/** Calls `runStep` for one item at a time. Between steps it yields to the UI and checks `signal`. */
export async function runSteps<TItem>(
  items: readonly TItem[],
  signal: AbortSignal,
  runStep: (item: TItem, index: number) => void | Promise<void>,
): Promise<void> {
  const timeSlicer = createTimeSlicer();
  for (const [index, item] of items.entries()) {
    await timeSlicer.yieldWhenDue();
    throwIfAborted(signal);
    await runStep(item, index);
  }
}

/** Like `runSteps`, and reports the completed fraction after each step. */
export function runStepsWithProgress<TItem>(
  items: readonly TItem[],
  { signal, onProgress }: FractionControl,
  runStep: (item: TItem) => void | Promise<void>,
): Promise<void> {
  return runSteps(items, signal, async (item, index) => {
    await runStep(item);
    onProgress((index + 1) / items.length);
  });
}
