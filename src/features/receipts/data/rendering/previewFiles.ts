import type { FileType } from '@/core/records/receipt';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { RenderedPdfPage } from '@/infrastructure/services/captureServices';

import { createCrashGuard } from './createCrashGuard';
import { getPreviewDirectoryUri } from './getPreviewDirectoryUri';
import { renderPage } from './renderPage';
import type { LocalOriginal } from '../files/findLocalOriginal';

const MAX_DIMENSIONS = { thumbnail: 320, page: 2200 };

export interface PreviewRequest {
  fileHash: string;
  fileType: FileType;
  size: keyof typeof MAX_DIMENSIONS;
  pageIndex: number;
}

// A file is named `<size>_<pageIndex>_<width>_<height>_<pageCount>.jpg`, so that one atomic move
// stores the image together with its metadata.
function getFileNamePrefix({ size, pageIndex }: PreviewRequest): string {
  return `${size}_${pageIndex}_`;
}

export async function findPreviewFile(
  { fileSystem }: AppServices,
  request: PreviewRequest,
): Promise<RenderedPdfPage | null> {
  const directoryUri = getPreviewDirectoryUri(fileSystem, request.fileHash);
  const fileNames = await fileSystem.listFileNames(directoryUri);
  const fileName = fileNames.find((name) => name.startsWith(getFileNamePrefix(request)));
  if (fileName === undefined) return null;

  const [, , width, height, pageCount] = fileName.split(/[_.]/);
  const uri = directoryUri + fileName;
  return { uri, width: Number(width), height: Number(height), pageCount: Number(pageCount) };
}

export async function createPreviewFile(
  { documentRenderer, fileSystem }: AppServices,
  original: LocalOriginal,
  request: PreviewRequest,
): Promise<RenderedPdfPage> {
  const { fileHash, size, pageIndex } = request;
  const options = { pageIndex, maxDimension: MAX_DIMENSIONS[size] };
  const crashGuard = createCrashGuard(fileSystem, fileHash, `${size}_${pageIndex}`);
  const page = await crashGuard.runAttempt(() => renderPage(documentRenderer, original, options));
  const fileName = `${getFileNamePrefix(request)}${page.width}_${page.height}_${page.pageCount}.jpg`;
  const uri = getPreviewDirectoryUri(fileSystem, fileHash) + fileName;
  await fileSystem.moveFile(page.uri, uri);
  return { ...page, uri };
}
