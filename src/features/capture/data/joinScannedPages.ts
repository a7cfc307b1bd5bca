import { PageSizes, PDFDocument } from 'pdf-lib';

import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';
import { removePickedFiles } from '@/features/receipts/data/files/pickedFiles';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { createTemporaryDirectoryUri } from '@/infrastructure/storage/temporaryFiles';

/** About 240 dpi on A4. */
const MAX_PAGE_DIMENSION = 2800;
const [PAGE_WIDTH_POINTS] = PageSizes.A4;
const FILE_NAME = 'scan.pdf';

type JoinResult = { kind: 'joined'; file: PickedFile } | { kind: 'tooLarge' };

async function addImagePage(
  { documentRenderer, fileSystem }: AppServices,
  pdfDocument: PDFDocument,
  imageUri: string,
): Promise<void> {
  // Rendering applies the EXIF orientation, which PDF readers ignore.
  const { uri } = await documentRenderer.renderImage(imageUri, MAX_PAGE_DIMENSION);
  const bytes = await fileSystem.readBytes(uri).finally(() => fileSystem.removeFile(uri));
  // pdf-lib ignores the byteOffset of a view, so it receives a copy.
  const image = await pdfDocument.embedJpg(new Uint8Array(bytes));
  const size = image.scale(PAGE_WIDTH_POINTS / image.width);
  pdfDocument.addPage([size.width, size.height]).drawImage(image, size);
}

/**
 * Replaces `pages` with one temporary PDF for `importFiles`. After a rejection or `tooLarge`, the
 * pages still exist and can be imported one by one.
 */
export async function joinScannedPages(
  services: AppServices,
  pages: readonly PickedFile[],
): Promise<JoinResult> {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  for (const page of pages) await addImagePage(services, pdfDocument, page.uri);
  const bytes = await pdfDocument.save();
  if (bytes.length > MAX_FILE_SIZE_BYTES) return { kind: 'tooLarge' };

  const file = { uri: createTemporaryDirectoryUri(services) + FILE_NAME, name: FILE_NAME };
  await services.fileSystem.writeBytes(file.uri, bytes);
  await removePickedFiles(services.fileSystem, pages);
  return { kind: 'joined', file };
}
