import type { PickedFile } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';

/** Writes `bytes` to the cache directory, as a picker or the scanner does. */
export async function createPickedFile(
  { fileSystem, crypto }: Services,
  name: string,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const uri = `${fileSystem.cacheDirectoryUri}picked/${crypto.createUuid()}`;
  await fileSystem.writeBytes(uri, bytes);
  return { uri, name };
}
