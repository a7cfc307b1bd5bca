import type { ReactElement } from 'react';

import { ModalSheet } from '@/components/sheets/ModalSheet';
import { IconLabel } from '@/components/text/IconLabel';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CaptureOption } from './CaptureOption';
import { type StartCapture, useCapture } from '../useCapture';
import { IDLE_PHASE, useCapturePhase, useSetCapturePhase } from '../useCapturePhase';

export function AddReceiptSheet(): ReactElement {
  const { translate } = useLocalizer();
  const { scanReceipt, importPhotos, importDocuments, enterManually } = useCapture();
  const phase = useCapturePhase();
  const setPhase = useSetCapturePhase();
  const activePhase = phase.kind === 'choosingSource' ? phase : null;
  const options = [
    { name: 'scan', icon: 'line-scan', startCapture: scanReceipt },
    { name: 'photos', icon: 'image-multiple-outline', startCapture: importPhotos },
    { name: 'documents', icon: 'file-document-outline', startCapture: importDocuments },
    { name: 'manual', icon: 'pencil-outline', startCapture: enterManually },
  ] as const;

  function chooseOption(startCapture: StartCapture): void {
    setPhase(IDLE_PHASE);
    startCapture(activePhase?.preselectedFolderId);
  }

  return (
    <ModalSheet
      isVisible={activePhase !== null}
      onClose={() => setPhase(IDLE_PHASE)}
      title={translate('capture.addSheet.title')}
      footer={
        <IconLabel icon="shield-check-outline" align="center">
          {translate('capture.addSheet.privacyNote')}
        </IconLabel>
      }
    >
      {options.map(({ name, icon, startCapture }) => (
        <CaptureOption
          key={name}
          icon={icon}
          title={translate(`capture.addSheet.${name}.title`)}
          subtitle={translate(`capture.addSheet.${name}.subtitle`)}
          isPrimary={name === 'scan'}
          onPress={() => chooseOption(startCapture)}
        />
      ))}
    </ModalSheet>
  );
}
