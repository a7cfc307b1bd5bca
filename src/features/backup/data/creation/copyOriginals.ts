import uniqBy from 'lodash/uniqBy';

import type { Receipt } from '@/core/records/receipt';
import { type FractionControl, runStepsWithProgress } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import { verifyFile } from '@/infrastructure/storage/verifyFile';

import { getOriginalPath, type ManifestFile } from '../../domain/format/manifest';

interface CopiedOriginals {
  originals: ManifestFile[];
  /** The files that are missing from this device or damaged. */
  omittedFileCount: number;
}

/** Copies each intact file of `receipts` once. */
export async function copyOriginals(
  services: AppServices,
  receipts: readonly Receipt[],
  directoryUri: string,
  control: FractionControl,
): Promise<CopiedOriginals> {
  const { fileSystem, mediaStore } = services;
  const originals: ManifestFile[] = [];
  let omittedFileCount = 0;

  async function copyOriginal({ fileHash, fileType }: Receipt): Promise<void> {
    if (fileHash === null || fileType === null) return;

    const uri = mediaStore.getFileUri(fileHash);
    const byteCount = await fileSystem.getFileSize(uri);
    if (byteCount === null || (await verifyFile(services, uri, fileHash)) !== 'intact') {
      omittedFileCount += 1;
      return;
    }

    const path = getOriginalPath(fileHash, fileType);
    await fileSystem.copyFile(uri, directoryUri + path);
    originals.push({ path, byteCount, sha256: fileHash });
  }

  await runStepsWithProgress(uniqBy(receipts, 'fileHash'), control, copyOriginal);
  return { originals, omittedFileCount };
}
