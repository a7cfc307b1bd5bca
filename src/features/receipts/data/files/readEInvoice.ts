import { readEmbeddedInvoice } from '@/features/extraction/data/readEmbeddedInvoice';
import type { EInvoice } from '@/features/extraction/domain/e-invoice/eInvoice';
import { parseEInvoice } from '@/features/extraction/domain/e-invoice/parseEInvoice';
import type { FileSystem } from '@/infrastructure/services/storageServices';

import type { LocalOriginal } from './findLocalOriginal';

/** Resolves with the e-invoice that an XML file is or a PDF embeds, or with null. */
export async function readEInvoice(
  fileSystem: FileSystem,
  { uri, fileType }: LocalOriginal,
): Promise<EInvoice | null> {
  if (fileType === 'xml') return parseEInvoice(await fileSystem.readBytes(uri));
  if (fileType === 'pdf') return readEmbeddedInvoice(await fileSystem.readBytes(uri));
  return null;
}
