import { FILE_FORMATS } from '@/core/fileFormats';
import type { Receipt } from '@/core/records/receipt';
import type { AppServices } from '@/infrastructure/services/appServices';
import { createTemporaryDirectoryUri } from '@/infrastructure/storage/temporaryFiles';

import { findLocalOriginal } from './findLocalOriginal';
import { createReceiptBaseName } from '../../domain/fileNames';

/** Shares a copy of the original. The copy stays until the next launch, for the receiving app. */
export async function shareOriginal(
  services: AppServices,
  receipt: Receipt,
): Promise<{ kind: 'shared' | 'fileMissing' }> {
  const original = await findLocalOriginal(services, receipt);
  if (!original) return { kind: 'fileMissing' };

  const { extension, mimeType } = FILE_FORMATS[original.fileType];
  const fileName = `${createReceiptBaseName(receipt)}.${extension}`;
  const uri = createTemporaryDirectoryUri(services) + encodeURIComponent(fileName);
  await services.fileSystem.copyFile(original.uri, uri);
  await services.shareSheet.shareFile(uri, mimeType);
  return { kind: 'shared' };
}
