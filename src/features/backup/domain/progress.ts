import { runSteps, type TaskControl } from '@/core/taskControl';

/** Its progress is the completed fraction, from 0 to 1. */
export type FractionControl = TaskControl<number>;

/** Returns the control of a stage that covers the fractions `start` to `end` of the whole task. */
export function createStageControl(
  { signal, onProgress }: FractionControl,
  start: number,
  end: number,
): FractionControl {
  return { signal, onProgress: (fraction) => onProgress(start + (end - start) * fraction) };
}

export function runStepsWithProgress<TItem>(
  items: readonly TItem[],
  { signal, onProgress }: FractionControl,
  runStep: (item: TItem, index: number) => Promise<void>,
): Promise<void> {
  return runSteps(items, signal, async (item, index) => {
    await runStep(item, index);
    onProgress((index + 1) / items.length);
  });
}
