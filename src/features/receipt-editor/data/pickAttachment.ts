import { joinScannedPages } from '@/features/capture/data/joinScannedPages';
import type { FileFailure } from '@/features/receipts/data/files/fileFailure';
import { readPickedFile, removePickedFiles } from '@/features/receipts/data/files/pickedFiles';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { PickedFile } from '@/infrastructure/services/captureServices';

export type AttachmentSource = 'camera' | 'photos' | 'files';

export type AttachmentFailureReason =
  FileFailure['reason'] | 'cameraDenied' | 'multipleFiles' | 'receiptChanged';

type AttachmentResult =
  | { kind: 'picked'; file: PickedFile }
  | { kind: 'cancelled' }
  | { kind: 'failed'; reason: AttachmentFailureReason };

async function validateFiles(
  { fileSystem }: AppServices,
  files: readonly PickedFile[],
): Promise<AttachmentResult> {
  const [file] = files;
  if (!file) return { kind: 'cancelled' };

  const content = files.length === 1 ? await readPickedFile(fileSystem, file) : null;
  if (content?.kind === 'read') return { kind: 'picked', file };

  await removePickedFiles(fileSystem, files);
  return { kind: 'failed', reason: content?.reason ?? 'multipleFiles' };
}

async function scanAttachment(services: AppServices): Promise<AttachmentResult> {
  const isGranted = await services.documentScanner.requestCameraPermission();
  if (!isGranted) return { kind: 'failed', reason: 'cameraDenied' };

  const pages = await services.documentScanner.scanPages();
  if (pages.length <= 1) return validateFiles(services, pages);

  const result = await joinScannedPages(services, pages);
  if (result.kind === 'joined') return { kind: 'picked', file: result.file };

  await removePickedFiles(services.fileSystem, pages);
  return { kind: 'failed', reason: 'tooLarge' };
}

/** Lets the user choose one valid file. The pages of a scan are joined into a PDF. */
export async function pickAttachment(
  services: AppServices,
  source: AttachmentSource,
): Promise<AttachmentResult> {
  switch (source) {
    case 'camera':
      return scanAttachment(services);
    case 'photos':
      return validateFiles(services, await services.filePicker.pickPhotos());
    case 'files':
      return validateFiles(services, await services.filePicker.pickDocuments());
  }
}
