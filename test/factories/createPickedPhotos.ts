import type { PickedFile } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';

import { createPickedFile } from './createPickedFile';
import { createJpegBytes } from './documentBytes';

/** Creates one picked JPEG per printed text, named `photo-0.jpg`, `photo-1.jpg` and so on. */
export function createPickedPhotos(
  services: Services,
  printedTexts: readonly string[],
): Promise<PickedFile[]> {
  return Promise.all(
    printedTexts.map((text, index) =>
      createPickedFile(services, `photo-${index}.jpg`, createJpegBytes(text)),
    ),
  );
}
