import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { RecognitionStoreContext } from './recognition/useRecognition';
import { CapturePhaseContext, IDLE_PHASE, SetCapturePhaseContext } from './useCapturePhase';
import { createRecognitionStore } from '../data/createRecognitionStore';

/** Runs text recognition, and holds the phase of the capture flow that `CaptureSheets` shows. */
export function CaptureProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const [recognitionStore] = useState(() => createRecognitionStore(services));
  const [phase, setPhase] = useState(IDLE_PHASE);

  const reportError = useEffectEvent(() =>
    showError(translate('capture.errors.recognitionNotSaved')),
  );
  useEffect(
    () => recognitionStore.getState().startRecognition(() => reportError()),
    [recognitionStore],
  );

  return (
    <RecognitionStoreContext value={recognitionStore}>
      <SetCapturePhaseContext value={setPhase}>
        <CapturePhaseContext value={phase}>{children}</CapturePhaseContext>
      </SetCapturePhaseContext>
    </RecognitionStoreContext>
  );
}
