import type { TextRecognizer } from '@/infrastructure/services/captureServices';
import type { FileSystem } from '@/infrastructure/services/storageServices';

import type { OcrEngine } from './createOcrEngine';

export function createTextRecognizer(fileSystem: FileSystem, ocrEngine: OcrEngine): TextRecognizer {
  return {
    async recognizeText(jpegUri, languages) {
      return ocrEngine.recognizeImage(await fileSystem.readBytes(jpegUri), languages);
    },
  };
}
