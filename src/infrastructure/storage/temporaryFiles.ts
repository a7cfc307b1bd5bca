import type { Services } from '../services/services';
import type { FileSystem } from '../services/storageServices';

type FileServices = Pick<Services, 'fileSystem' | 'crypto'>;

function getTemporaryRootUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}temporary/`;
}

/** Returns the URI of a new directory, which the next launch removes at the latest. */
export function createTemporaryDirectoryUri({ fileSystem, crypto }: FileServices): string {
  return `${getTemporaryRootUri(fileSystem)}${crypto.createUuid()}/`;
}

/** Passes a new directory to `runOperation` and removes it afterwards, also after a failure. */
export async function runInTemporaryDirectory<TResult>(
  services: FileServices,
  runOperation: (directoryUri: string) => Promise<TResult>,
): Promise<TResult> {
  const directoryUri = createTemporaryDirectoryUri(services);
  try {
    return await runOperation(directoryUri);
  } finally {
    await services.fileSystem.removeDirectory(directoryUri);
  }
}

export function removeTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.removeDirectory(getTemporaryRootUri(fileSystem));
}
