import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type RefObject, useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { removePickedFiles } from '@/features/receipts/data/files/pickedFiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import type { CameraPreviewHandle } from '@/infrastructure/services/deviceServices';
import { useServices } from '@/infrastructure/services/useServices';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { useDiscardScanSheet } from '../useDiscardScanSheet';
import { useReceiptImport } from '../useReceiptImport';

export interface CameraPages {
  pages: PickedFile[];
  isTakingPhoto: boolean;
  discardSheet: ReactElement;
  takePhoto: () => void;
  removeLastPage: () => void;
  finishScan: () => void;
}

/** Collects the photos of one scan, and asks before the screen closes with any of them. */
export function useCameraPages(
  cameraRef: RefObject<CameraPreviewHandle | null>,
  preselectedFolderId?: string,
): CameraPages {
  const { fileSystem } = useServices();
  const { translate } = useLocalizer();
  const navigation = useNavigation();
  const { addScan } = useReceiptImport();
  const { discardSheet, confirmDiscard } = useDiscardScanSheet();
  const [pages, setPages] = useState<PickedFile[]>([]);

  usePreventRemove(pages.length > 0, ({ data }) =>
    confirmDiscard(() => {
      void removePickedFiles(fileSystem, pages);
      navigation.dispatch(data.action);
    }),
  );

  const [takePhoto, isTakingPhoto] = useAsyncAction(
    async () => {
      if (!cameraRef.current) return;
      playHaptic('impact');
      const uri = await cameraRef.current.takePhoto();
      setPages([...pages, { uri, name: `scan-${pages.length + 1}.jpg` }]);
    },
    { errorMessage: translate('capture.errors.photoFailed') },
  );

  function removeLastPage(): void {
    void removePickedFiles(fileSystem, pages.slice(-1));
    setPages(pages.slice(0, -1));
  }

  function finishScan(): void {
    setPages([]);
    void addScan(pages, preselectedFolderId);
  }

  return { pages, isTakingPhoto, discardSheet, takePhoto, removeLastPage, finishScan };
}
