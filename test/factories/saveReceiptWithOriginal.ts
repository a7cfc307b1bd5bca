import type { Receipt } from '@/core/records/receipt';
import type { AppServices } from '@/infrastructure/services/appServices';

import { createJpegBytes } from './documentBytes';
import { createReceipt } from './records';
import { storeOriginal } from './storeOriginal';

/** Stores a scanned receipt and a file that no other receipt has. */
export async function saveReceiptWithOriginal(
  services: AppServices,
  overrides: Partial<Receipt> = {},
): Promise<Receipt & { fileHash: string }> {
  const original = await storeOriginal(services, createJpegBytes(services.crypto.createUuid()));
  const receipt = { ...createReceipt({ source: 'camera', ...overrides }), ...original };
  await services.database.saveChanges(() => ({ receipts: [receipt] }));
  return receipt;
}
