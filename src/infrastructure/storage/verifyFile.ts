import type { Services } from '../services/services';

export type FileCondition = 'intact' | 'missing' | 'damaged';

/** Compares the SHA-256 of the file with `expectedHash`. An unreadable file is `damaged`. */
export async function verifyFile(
  { fileSystem, crypto }: Pick<Services, 'fileSystem' | 'crypto'>,
  uri: string,
  expectedHash: string,
): Promise<FileCondition> {
  try {
    const actualHash = await crypto.computeSha256(await fileSystem.readBytes(uri));
    return actualHash === expectedHash ? 'intact' : 'damaged';
  } catch {
    return (await fileSystem.getFileSize(uri)) === null ? 'missing' : 'damaged';
  }
}
