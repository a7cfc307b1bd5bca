import { reopenTestServices, type TestServices } from '../support/openTestServices';

/** Overwrites the partition that holds `receiptId` with invalid JSON, and restarts the app. */
export async function corruptReceiptPartition(
  services: TestServices,
  receiptId: string,
): Promise<TestServices> {
  await services.keyValueStorage.multiSet([[`receipts/${receiptId.slice(0, 2)}`, '[{"id":']]);
  return reopenTestServices(services);
}

export function corruptOriginal({ mediaStore }: TestServices, fileHash: string): Promise<void> {
  return mediaStore.put(fileHash, Uint8Array.of(0, 0, 0));
}
