import type { FractionControl, TaskControl } from '@/core/taskControl';

type ExportStage = 'files' | 'tables' | 'archive';

/** Both fractions are from 0 to 1. */
export interface ExportProgress {
  fraction: number;
  stage: ExportStage;
  stageFraction: number;
}

/** Returns a control that maps the completed fraction of `stage` to its range of the export. */
export function createStageControl(
  { signal, onProgress }: TaskControl<ExportProgress>,
  stage: ExportStage,
  [start, end]: [start: number, end: number],
): FractionControl {
  return {
    signal,
    onProgress: (stageFraction) =>
      onProgress({ fraction: start + (end - start) * stageFraction, stage, stageFraction }),
  };
}

/** For work that can be cancelled but is too short to report. */
export function createSilentControl(signal: AbortSignal): FractionControl {
  return { signal, onProgress: () => {} };
}
