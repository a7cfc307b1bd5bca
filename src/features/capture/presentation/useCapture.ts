import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';

import { useCaptureNavigation } from './useCaptureNavigation';
import { IDLE_PHASE, useSetCapturePhase } from './useCapturePhase';
import { useReceiptImport } from './useReceiptImport';

/** The editor preselects `preselectedFolderId` if the capture results in a single receipt. */
export type StartCapture = (preselectedFolderId?: string) => void;

interface CaptureActions {
  openAddSheet: StartCapture;
  scanReceipt: StartCapture;
  importPhotos: StartCapture;
  importDocuments: StartCapture;
  enterManually: StartCapture;
}

export function useCapture(): CaptureActions {
  const { documentScanner, filePicker } = useServices();
  const { translate } = useLocalizer();
  const navigation = useNavigation();
  const { openCaptureScreen } = useCaptureNavigation();
  const { addReceipts, addScan } = useReceiptImport();
  const setPhase = useSetCapturePhase();

  const [scanReceipt] = useAsyncAction(
    async (preselectedFolderId?: string) => {
      if (!(await documentScanner.requestCameraPermission())) {
        openCaptureScreen('CameraDenied', { preselectedFolderId });
        return;
      }
      // The system's scanner rejects on devices that lack it. The plain camera replaces it there.
      const pages = await documentScanner.scanPages().catch(() => null);
      if (pages) await addScan(pages, preselectedFolderId);
      else openCaptureScreen('Camera', { preselectedFolderId });
    },
    { errorMessage: translate('capture.errors.cameraFailed') },
  );

  const [importFromPicker] = useAsyncAction(
    async (pickFiles: () => Promise<PickedFile[]>, preselectedFolderId?: string) => {
      // After it has closed, a picker can take seconds to download and copy the chosen files.
      setPhase({ kind: 'picking' });
      const files = await pickFiles().finally(() => setPhase(IDLE_PHASE));
      await addReceipts(files, { source: 'import', preselectedFolderId });
    },
    { errorMessage: translate('capture.errors.pickerFailed') },
  );

  return {
    openAddSheet: (preselectedFolderId) =>
      setPhase({ kind: 'choosingSource', preselectedFolderId }),
    scanReceipt,
    importPhotos: (folderId) => importFromPicker(() => filePicker.pickPhotos(), folderId),
    importDocuments: (folderId) => importFromPicker(() => filePicker.pickDocuments(), folderId),
    enterManually: (preselectedFolderId) =>
      navigation.navigate('ReceiptEditor', { preselectedFolderId }),
  };
}
