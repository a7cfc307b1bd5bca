import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { CaptureStepContext, IDLE_STEP, SetCaptureStepContext } from './useCaptureStep';
import { RecognitionStoreContext } from './useRecognition';
import { createRecognitionStore } from '../data/createRecognitionStore';

/** Runs text recognition, and holds the step of the capture flow that `CaptureSheets` shows. */
export function CaptureProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const [recognitionStore] = useState(() => createRecognitionStore(services));
  const [step, setStep] = useState(IDLE_STEP);

  const reportError = useEffectEvent(() =>
    showError(translate('capture.errors.recognitionNotSaved')),
  );
  useEffect(
    () => recognitionStore.getState().startRecognition(() => reportError()),
    [recognitionStore],
  );

  return (
    <RecognitionStoreContext value={recognitionStore}>
      <SetCaptureStepContext value={setStep}>
        <CaptureStepContext value={step}>{children}</CaptureStepContext>
      </SetCaptureStepContext>
    </RecognitionStoreContext>
  );
}
