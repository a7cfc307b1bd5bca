import type { AppServices } from '@/infrastructure/services/appServices';
import type { MediaStore } from '@/infrastructure/services/storageServices';

import { hasFailureCause } from '../syncFailures';
import type { SyncRun } from './syncRun';
import type { FileProblem, SyncedVersion } from '../../domain/syncedVersion';

/** `missing` means that the source does not have the file; another device may supply it. */
type FileTransferResult = 'stored' | 'missing' | FileProblem;

export type FileUpdate = Pick<SyncedVersion, 'fileHash' | 'fileProblem'>;

export function createFileUpdate(fileHash: string, result: FileTransferResult): FileUpdate {
  if (result === 'stored') return { fileHash, fileProblem: null };
  return { fileHash: null, fileProblem: result === 'missing' ? null : result };
}

/** Copies a file if its content matches `fileHash`. */
async function copyFile(
  { crypto }: AppServices,
  fileHash: string,
  { source, destination }: { source: MediaStore; destination: MediaStore },
): Promise<FileTransferResult> {
  const bytes = await source.get(fileHash);
  if (bytes === null) return 'missing';
  if ((await crypto.computeSha256(bytes)) !== fileHash) return 'corruptFile';
  await destination.put(fileHash, bytes);
  return 'stored';
}

export async function uploadFile(
  run: SyncRun,
  nasMediaStore: MediaStore,
  fileHash: string,
): Promise<FileTransferResult> {
  await run.yieldOrAbort();
  if (await nasMediaStore.has(fileHash)) return 'stored';
  await run.yieldOrAbort();
  try {
    return await copyFile(run.services, fileHash, {
      source: run.services.mediaStore,
      destination: nasMediaStore,
    });
  } catch (error) {
    if (hasFailureCause(error, 'fileTooLarge')) return 'fileTooLarge';
    throw error;
  }
}

export async function downloadFile(
  services: AppServices,
  nasMediaStore: MediaStore,
  fileHash: string,
): Promise<FileTransferResult> {
  try {
    return await copyFile(services, fileHash, {
      source: nasMediaStore,
      destination: services.mediaStore,
    });
  } catch (error) {
    if (hasFailureCause(error, 'corruptTransfer')) return 'corruptFile';
    throw error;
  }
}
