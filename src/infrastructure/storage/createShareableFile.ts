import { createTemporaryDirectoryUri } from './temporaryFiles';
import type { Services } from '../services/services';

/**
 * Passes a temporary URI named `fileName` to `writeFile`. A failure removes the partial file. A
 * complete file stays until the next launch, because the app that receives it may read it late.
 */
export async function createShareableFile<TResult>(
  services: Pick<Services, 'fileSystem' | 'crypto'>,
  fileName: string,
  writeFile: (uri: string) => Promise<TResult>,
): Promise<{ uri: string; result: TResult }> {
  const directoryUri = createTemporaryDirectoryUri(services);
  const uri = directoryUri + encodeURIComponent(fileName);
  try {
    return { uri, result: await writeFile(uri) };
  } catch (error) {
    await services.fileSystem.removeDirectory(directoryUri);
    throw error;
  }
}
