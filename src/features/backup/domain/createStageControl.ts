import type { FractionControl } from '@/core/taskControl';

/** Returns the control of a stage that covers the fractions `start` to `end` of the whole task. */
export function createStageControl(
  { signal, onProgress }: FractionControl,
  start: number,
  end: number,
): FractionControl {
  return { signal, onProgress: (fraction) => onProgress(start + (end - start) * fraction) };
}
