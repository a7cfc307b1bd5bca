import { createRequiredContext } from '@/infrastructure/createRequiredContext';
import type { PickedFile } from '@/infrastructure/services/captureServices';

import type { ImportResult } from '../data/importResult';

export interface CaptureRequest {
  source: 'camera' | 'import';
  preselectedFolderId?: string;
}

export type JoinFailure = 'tooLarge' | 'diskFull' | 'failed';

/** Each step except `idle` has its own sheet. */
export type CaptureStep =
  | { kind: 'idle' }
  | { kind: 'choosingSource'; preselectedFolderId?: string }
  | { kind: 'picking' }
  | { kind: 'groupingPages'; pages: PickedFile[]; request: CaptureRequest; failure?: JoinFailure }
  | { kind: 'joiningPages' }
  | { kind: 'importing'; processedFileCount: number; fileCount: number }
  | { kind: 'failed'; result: ImportResult; request: CaptureRequest };

export const IDLE_STEP: CaptureStep = { kind: 'idle' };

export const [CaptureStepContext, useCaptureStep] =
  createRequiredContext<CaptureStep>('CaptureStepContext');

/** Separate from the step, so that import progress re-renders only the sheets. */
export const [SetCaptureStepContext, useSetCaptureStep] =
  createRequiredContext<(step: CaptureStep) => void>('SetCaptureStepContext');
