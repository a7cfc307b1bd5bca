import type { TaskControl } from '@/core/taskControl';

export function createTaskControl<TProgress>(
  overrides: Partial<TaskControl<TProgress>> = {},
): TaskControl<TProgress> {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}
