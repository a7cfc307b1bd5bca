import { createRequiredContext } from '@/infrastructure/createRequiredContext';
import type { PickedFile } from '@/infrastructure/services/captureServices';

import type { ImportResult } from '../data/importResult';

export interface CaptureRequest {
  source: 'camera' | 'import';
  preselectedFolderId?: string;
}

export type JoinFailure = 'tooLarge' | 'diskFull' | 'failed';

/** Each phase except `idle` has its own sheet. */
export type CapturePhase =
  | { kind: 'idle' }
  | { kind: 'choosingSource'; preselectedFolderId?: string }
  | { kind: 'picking' }
  | { kind: 'groupingPages'; pages: PickedFile[]; request: CaptureRequest; failure?: JoinFailure }
  | { kind: 'joiningPages' }
  | { kind: 'importing'; processedFileCount: number; fileCount: number }
  | { kind: 'failed'; result: ImportResult; request: CaptureRequest };

export const IDLE_PHASE: CapturePhase = { kind: 'idle' };

export const [CapturePhaseContext, useCapturePhase] =
  createRequiredContext<CapturePhase>('CapturePhaseContext');

/** Separate from the phase, so that import progress re-renders only the sheets. */
export const [SetCapturePhaseContext, useSetCapturePhase] =
  createRequiredContext<(phase: CapturePhase) => void>('SetCapturePhaseContext');
