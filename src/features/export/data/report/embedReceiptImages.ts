import type { PDFDocument, PDFImage } from 'pdf-lib';

import { type FractionControl, runStepsWithProgress } from '@/core/taskControl';
import {
  findLocalOriginal,
  type LocalOriginal,
} from '@/features/receipts/data/files/findLocalOriginal';
import { renderPage } from '@/features/receipts/data/rendering/renderPage';
import type { AppServices } from '@/infrastructure/services/appServices';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';

import type { ExportEntry, FileProblem, FileProblems } from '../../domain/exportContent';
import { MAX_IMAGE_BYTE_COUNT, MAX_PAGES_PER_RECEIPT } from '../../domain/exportOptions';

/** About 150 dpi on a page. */
const MAX_IMAGE_DIMENSION = 1500;

export interface ReceiptImage {
  entry: ExportEntry;
  image: PDFImage;
  pageIndex: number;
  /** Of the original, including omitted pages. */
  pageCount: number;
}

/** pdf-lib reads neither HEIC nor an EXIF orientation, so every original is rendered. */
async function renderJpeg(
  { documentRenderer, fileSystem }: AppServices,
  original: LocalOriginal,
  pageIndex: number,
): Promise<{ bytes: Uint8Array; pageCount: number }> {
  const page = { pageIndex, maxDimension: MAX_IMAGE_DIMENSION };
  const { uri, pageCount } = await renderPage(documentRenderer, original, page);
  const bytes = await fileSystem.readBytes(uri).finally(() => fileSystem.removeFile(uri));
  // pdf-lib ignores the byteOffset of a view, so it receives a copy.
  return { bytes: new Uint8Array(bytes), pageCount };
}

export async function embedReceiptImages(
  services: AppServices,
  { pdfDocument, entries }: { pdfDocument: PDFDocument; entries: readonly ExportEntry[] },
  control: FractionControl,
): Promise<{ images: ReceiptImage[]; fileProblems: FileProblems }> {
  const images: ReceiptImage[] = [];
  const fileProblems = new Map<ExportEntry, FileProblem>();
  let byteCount = 0;

  async function embedPages(entry: ExportEntry): Promise<FileProblem | null> {
    const original = await findLocalOriginal(services, entry.receipt);
    if (!original) return 'missing';
    if (original.fileType === 'xml') return 'notPrintable';

    let pageCount = 1;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      const isOverLimit = pageIndex >= MAX_PAGES_PER_RECEIPT || byteCount >= MAX_IMAGE_BYTE_COUNT;
      if (isOverLimit) return 'pagesOmitted';

      const page = await renderJpeg(services, original, pageIndex);
      pageCount = page.pageCount;
      byteCount += page.bytes.length;
      images.push({ entry, image: await pdfDocument.embedJpg(page.bytes), pageIndex, pageCount });
    }
    return null;
  }

  await runStepsWithProgress(entries, control, async (entry) => {
    if (entry.receipt.fileHash === null) return;
    try {
      const fileProblem = await embedPages(entry);
      if (fileProblem) fileProblems.set(entry, fileProblem);
    } catch (error) {
      if (isDiskFullError(error)) throw error;
      fileProblems.set(entry, 'unreadable');
    }
  });
  return { images, fileProblems };
}
