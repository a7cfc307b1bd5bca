import type { FileType, Receipt } from '@/core/records/receipt';

import {
  BUSINESS_FOLDER,
  createBusinessReceipt,
  PRIVATE_FOLDER,
  RENTAL_FOLDER,
} from '../../factories/figures';
import { storeOriginal } from '../../factories/storeOriginal';
import { openTestServices, type SeedData, type TestServices } from '../openTestServices';

/** Links a receipt to a file that is not in the media store. */
export const MISSING_FILE = { fileHash: 'f'.repeat(64), fileType: 'jpeg' } as const;

/** Returns the services of an app that has one folder per area. */
export function openExportServices(seedData: SeedData = {}): Promise<TestServices> {
  return openTestServices({
    folders: [BUSINESS_FOLDER, PRIVATE_FOLDER, RENTAL_FOLDER],
    ...seedData,
  });
}

/** Adds a business receipt whose original is `bytes`. */
export async function addBusinessReceipt(
  services: TestServices,
  bytes: Uint8Array,
  { fileType, ...overrides }: Partial<Receipt> & { fileType?: FileType } = {},
): Promise<void> {
  const receipt = createBusinessReceipt({
    ...(await storeOriginal(services, bytes, fileType)),
    ...overrides,
  });
  await services.database.saveChanges(() => ({ receipts: [receipt] }));
}
