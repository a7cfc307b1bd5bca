import type { FileType, Receipt } from '@/core/records/receipt';
import type { AppServices } from '@/infrastructure/services/appServices';

export interface LocalOriginal {
  /** Valid for this launch only. */
  uri: string;
  fileType: FileType;
}

/** Resolves with null if the receipt has no file, or its file is on another device. */
export async function findLocalOriginal(
  { mediaStore }: AppServices,
  { fileHash, fileType }: Pick<Receipt, 'fileHash' | 'fileType'>,
): Promise<LocalOriginal | null> {
  if (fileHash === null || fileType === null || !(await mediaStore.has(fileHash))) return null;
  return { uri: mediaStore.getFileUri(fileHash), fileType };
}
