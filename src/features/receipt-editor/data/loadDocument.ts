import type { Receipt } from '@/core/records/receipt';
import type { EInvoice } from '@/features/extraction/domain/e-invoice/eInvoice';
import { findLocalOriginal } from '@/features/receipts/data/files/findLocalOriginal';
import { readEInvoice } from '@/features/receipts/data/files/readEInvoice';
import type { AppServices } from '@/infrastructure/services/appServices';

export type ViewableDocument =
  | { kind: 'pdf'; uri: string }
  | { kind: 'invoice'; invoice: EInvoice }
  | { kind: 'image' }
  | { kind: 'fileMissing' | 'unrenderable' };

/** Determines how to show the original of a receipt. Never rejects. */
export async function loadDocument(
  services: AppServices,
  file: Pick<Receipt, 'fileHash' | 'fileType'>,
): Promise<ViewableDocument> {
  try {
    const original = await findLocalOriginal(services, file);
    if (!original) return { kind: 'fileMissing' };
    if (original.fileType === 'pdf') return { kind: 'pdf', uri: original.uri };
    if (original.fileType !== 'xml') return { kind: 'image' };

    const invoice = await readEInvoice(services.fileSystem, original);
    return invoice ? { kind: 'invoice', invoice } : { kind: 'unrenderable' };
  } catch {
    return { kind: 'unrenderable' };
  }
}
