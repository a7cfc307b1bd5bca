import { Camera } from 'expo-camera';
import SystemScanner from 'react-native-document-scanner-plugin';

import type { DocumentScanner } from '../services/captureServices';
import type { Services } from '../services/services';
import { createTemporaryDirectoryUri } from '../storage/temporaryFiles';

const JPEG_QUALITY_PERCENT = 75;

export function createDocumentScanner(
  services: Pick<Services, 'fileSystem' | 'crypto'>,
): DocumentScanner {
  return {
    async requestCameraPermission() {
      const permission = await Camera.requestCameraPermissionsAsync();
      return permission.granted;
    },

    async scanPages() {
      const { scannedImages = [] } = await SystemScanner.scanDocument({
        croppedImageQuality: JPEG_QUALITY_PERCENT,
      });

      // On iOS the scanner writes to the document directory, where an abandoned scan would stay.
      const directoryUri = createTemporaryDirectoryUri(services);
      return Promise.all(
        scannedImages.map(async (scannedUri, index) => {
          const name = `scan-${index + 1}.jpg`;
          const uri = directoryUri + name;
          await services.fileSystem.moveFile(scannedUri, uri);
          return { uri, name };
        }),
      );
    },
  };
}
