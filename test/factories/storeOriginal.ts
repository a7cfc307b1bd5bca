import type { FileType } from '@/core/records/receipt';
import type { AppServices } from '@/infrastructure/services/appServices';

/** Puts `bytes` in the media store, and resolves with the fields that link a receipt to them. */
export async function storeOriginal(
  { crypto, mediaStore }: AppServices,
  bytes: Uint8Array,
  fileType: FileType = 'jpeg',
): Promise<{ fileHash: string; fileType: FileType }> {
  const fileHash = await crypto.computeSha256(bytes);
  await mediaStore.put(fileHash, bytes);
  return { fileHash, fileType };
}
