import type { IncomingFile } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';

import { createPickedFile } from './createPickedFile';
import { createJpegBytes } from './documentBytes';

/** Creates a JPEG with unique content, as another app shares it. */
export async function createIncomingFile(
  services: Services,
  source: IncomingFile['source'] = 'share',
): Promise<IncomingFile> {
  const id = services.crypto.createUuid();
  return { ...(await createPickedFile(services, 'shared.jpg', createJpegBytes(id))), id, source };
}
